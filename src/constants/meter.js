/** The beat tracker and the patterns both assume 4/4 time. */
export const BEATS_PER_BAR = 4;
