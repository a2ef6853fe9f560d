export const NEGATIVE_ROUTES = [];
