/** The 35 mm equivalents that a phone's camera can have. */
export const CAMERA_EQUIVALENT_LIMITS = { min: 8, max: 400 };
