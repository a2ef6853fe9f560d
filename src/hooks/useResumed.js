import { useLayoutEffect, useState } from "react";
import { leave, leftIn, leftKey } from "#utils/changes";
import { useApply, useSaved } from "./useSaved";
import { useServices } from "./useServices";

function openingOf(state, tool, onOpening) {
  const before = leftIn(state, tool);
  const change = leave(tool, onOpening?.(before, state) || {});
  return { before, change, opened: leftIn(change(state), tool) ?? before };
}

/**
 * Where a tool was left, as [fields, edit]. `edit` takes the fields to replace, or a function from the current ones to
 * them. `onOpening(left, state)` may give fields that win over what was left, such as an address's. It runs once.
 */
export function useResumed(tool, onOpening) {
  const { saved } = useServices();
  const apply = useApply();
  const [{ before, change, opened }] = useState(() => openingOf(saved.getState(), tool, onOpening));
  // The first frame already shows what the effect is about to store, and storing it draws nothing again.
  const fields = useSaved((state) => (leftIn(state, tool) === before ? opened : leftIn(state, tool)));
  useLayoutEffect(() => {
    const key = leftKey(tool);
    apply((state) => (state[key] === before ? { [key]: opened } : change(state)));
  }, [apply, tool, before, change, opened]);
  return [fields, (edit) => apply(leave(tool, edit))];
}

/** One field of where a tool was left, as [value, setValue]. */
export function useResumedField(tool, name) {
  const apply = useApply();
  const value = useSaved((state) => leftIn(state, tool)[name]);
  return [value, (next) => apply(leave(tool, { [name]: next }))];
}
