import { deferred } from "#components/deferred";
import { onDemand } from "#utils/onDemand";

const LATER_PARTS = onDemand(() => import("./laterParts"));

/** The component that laterParts.js exports under this name, loaded when it is first shown. */
export const laterPart = (name) => deferred(LATER_PARTS, name);
