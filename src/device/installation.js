/** A phone build is installed already. The browser's twin has the rest. */
export const installation = { subscribe: () => () => {}, offer: () => null };
