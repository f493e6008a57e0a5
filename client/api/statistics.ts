import type { Statistics, StatisticsQuery } from '@molaro/core/api/statistics';
import type { Http } from '../connection/http';

export function statisticsCalls(http: Http) {
  return {
    get: (query: StatisticsQuery) => http.get<Statistics>('/statistics', query),
  };
}
