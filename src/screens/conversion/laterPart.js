import { deferred } from "#components/deferred";

/** The component that laterParts.js exports under this name, loaded when it is first shown. */
export const laterPart = (name) => deferred(async () => ({ default: (await import("./laterParts"))[name] }));
