export const MAX_PENDING_REQUESTS = 3;
export const BOOKING_MONTHS_AHEAD = 12;

export const MIN_SLOT_MINUTES = 15;
export const MAX_SLOT_MINUTES = 120;
export const MIN_VISIT_MINUTES = 5;
export const MAX_VISIT_MINUTES = 12 * 60;
export const MAX_WORKING_RANGES = 42;
export const MAX_BLOCK_DAYS = 366;
export const MAX_RECALL_MONTHS = 36;
export const MAX_VISIT_TYPES = 50;
export const MAX_FAMILY_MEMBERS = 20;
export const MAX_PRICE = 1_000_000;

export const NEAR_ME_RADIUS_KM = 50;
export const NEAR_ME_RESULTS = 50;

export const MAX_NAME_LENGTH = 120;
export const MAX_ADDRESS_LENGTH = 300;
export const MAX_QUERY_LENGTH = 200;
export const MAX_REASON_LENGTH = 300;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_MESSAGE_LENGTH = 2000;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;

export const DEFAULT_PAGE_SIZE = 50;
export const DENTIST_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 200;
export const MAX_CALENDAR_DAYS = 42;
export const MAX_STATISTICS_DAYS = 5 * 366;
