import type { Block, BlockBody, Calendar } from '@molaro/core/api/calendar';
import type { DateRange } from '@molaro/core/api/dateRange';
import type { Http } from '../connection/http';

export function calendarCalls(http: Http) {
  return {
    get: (range: DateRange) => http.get<Calendar>('/calendar', range),
    block: (body: BlockBody) => http.post<Block>('/blocks', body),
    unblock: (id: string) => http.delete(`/blocks/${id}`),
  };
}
