import { useDeferredValue } from "react";

/** Keeps a screen that is not `urgent` out of the first frame, as Home is beneath one opened by address. */
export default function DrawnLater({ urgent = false, children }) {
  return useDeferredValue(true, urgent) ? children : null;
}
