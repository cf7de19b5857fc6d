/** A list is a glance. The rest of a large home is in Rooms. */
export const MOST_ROWS = 16;
