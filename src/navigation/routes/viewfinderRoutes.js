export const VIEWFINDER_ROUTES = [];
