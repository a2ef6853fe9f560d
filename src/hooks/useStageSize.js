import { useState } from "react";

/** A view's size, null until it is laid out, and its onLayout. A covered screen reports none, and keeps the last. */
export function useStageSize() {
  const [size, setSize] = useState(null);
  function measure({
    nativeEvent: {
      layout: { width, height },
    },
  }) {
    if (width && height) setSize({ width, height });
  }
  return [size, measure];
}
