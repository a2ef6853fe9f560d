export const EXPOSURE_ROUTES = [];
