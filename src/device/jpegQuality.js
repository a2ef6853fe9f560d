export const JPEG_QUALITY = 0.95;
