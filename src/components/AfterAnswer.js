import { useDeferredValue } from "react";

/** Redraws its children after the frame that shows a new answer. */
export default function AfterAnswer({ children }) {
  return useDeferredValue(children);
}
