import moment from 'moment-timezone/moment-timezone-utils.js';
import { writeFileSync } from 'node:fs';

// From before the first appointment to the last year that the API takes.
const FIRST_YEAR = 2024;
const LAST_YEAR = 2099;

const zones = moment.tz.names().flatMap(name => moment.tz.zone(name) ?? []);
const rules = moment.tz.filterLinkPack(
  { version: moment.tz.dataVersion, zones, links: [] },
  FIRST_YEAR,
  LAST_YEAR,
);

writeFileSync(
  new URL('../core/timezoneRules.json', import.meta.url),
  `${JSON.stringify(rules, null, 2)}\n`,
);
