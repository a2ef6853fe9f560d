export const METERED_LIMITS = { min: 0.001, max: 36000 };
export const THRESHOLD_LIMITS = { min: 0, max: METERED_LIMITS.max };
export const EXPONENT_LIMITS = { min: 1, max: 2 };

/** A threshold past a table's first row would hide published figures. */
export const highestThreshold = (table) => table?.[0][0] ?? THRESHOLD_LIMITS.max;
