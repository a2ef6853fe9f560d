// Above every limit that a reader enforces: a huge text is still refused in words, but is never laid out or stored.
export const MAX_HELD_LENGTH = 1000;

/** An address parameter as typed text: undefined when absent, and unreadable when repeated. */
export const paramText = (param) => (param == null ? undefined : [param].flat().join(" & ").slice(0, MAX_HELD_LENGTH));
