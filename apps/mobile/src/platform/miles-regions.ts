/** For systems that do not say which units their owner prefers. */
export const MILES_REGIONS = ['US', 'GB', 'LR', 'MM'];
