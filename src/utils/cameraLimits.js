/** The 35 mm equivalents that a phone's camera can have. */
export const CAMERA_EQUIVALENT_LIMITS = { min: 8, max: 400 };

/** A camera that has not opened by now is not going to. */
export const OPENING_LIMIT_MS = 8000;
