// A colour matrix is Skia's: four rows (red, green, blue, alpha) of four weights and an offset, on a scale of 0 to 1.

// Rec. 709's weights.
const LUMA_ROW = [0.2126, 0.7152, 0.0722, 0, 0];

export const MONO_MATRIX = [...LUMA_ROW, ...LUMA_ROW, ...LUMA_ROW, 0, 0, 0, 1, 0];
