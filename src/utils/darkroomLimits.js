import { LONGEST_TIME_S } from "./timeText";

export const VOLUME_LIMITS = { min: 1, max: 10000 };
export const N_FACTOR_LIMITS = { min: 0.3, max: 3 };
export const BASE_TIME_LIMITS = { min: 0.001, max: LONGEST_TIME_S };
