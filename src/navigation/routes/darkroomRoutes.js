export const DARKROOM_ROUTES = [];
