export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
/** 24 hours. A calendar day can have 23 or 25: see `getLocalDay`. */
export const DAY = 24 * HOUR;
