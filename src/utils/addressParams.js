/** An address parameter as typed text: undefined when absent, and unreadable when repeated. */
export const paramText = (param) => (param == null ? undefined : [param].flat().join(" & "));
