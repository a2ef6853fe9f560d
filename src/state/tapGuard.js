import { createStore } from "zustand";

/** A second press within this time, and this many points each way, belongs to the first. */
export const DOUBLE_TAP = { ms: 400, reach: 28 };

/** Remembers the last `tap`, so that the rest of a double tap does not land on whatever the first half brought up. */
export const createTapGuard = () =>
  createStore((set, get) => ({
    tap: null,

    /** Whether a press counts. One that `repeats`, as on a keypad, leaves its spot open to the next. */
    admits(event, repeats) {
      // The touch's own time is used, because drawing the new screen may have kept this press waiting.
      const { pageX: x, pageY: y, timestamp: at = event?.timeStamp } = event?.nativeEvent ?? {};
      // A press from a keyboard has no place.
      if (!x && !y) return true;
      const { tap } = get();
      const near = tap && Math.max(Math.abs(x - tap.x), Math.abs(y - tap.y)) < DOUBLE_TAP.reach;
      if (near && at - tap.at < DOUBLE_TAP.ms) return false;
      if (tap || !repeats) set({ tap: repeats ? null : { x, y, at } });
      return true;
    },

    forget: () => set({ tap: null }),
  }));
