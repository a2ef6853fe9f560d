import { useDeferredValue } from "react";

/** New `rows` for a list, of which the first `count` are drawn at once. The rest follow in a later frame. */
export function useTopRowsFirst(rows, count) {
  const earlier = useDeferredValue(rows);
  return rows === earlier ? rows : [...rows.slice(0, count), ...earlier.slice(count, rows.length)];
}

/** A keyExtractor that reuses rows by position, so that a key press changes their text and mounts little. */
export const positionOf = (_, index) => String(index);
