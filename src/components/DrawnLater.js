import { useDeferredValue } from "react";

/** Unless `urgent`, its children appear a frame late, so that an answer need not wait for them. They are never stale. */
export default function DrawnLater({ urgent = false, children }) {
  return useDeferredValue(true, urgent) ? children : null;
}
