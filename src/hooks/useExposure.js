import { useNavigation } from "@react-navigation/native";
import { useDeferredValue, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { savedLensOf } from "#photography/exposure/bellows";
import {
  editExposure,
  hasLapsed,
  isBlank,
  newExposure,
  openingFields,
  OTHER_TOOL,
  reviveExposure,
} from "#photography/exposure/changes";
import { useDefaultGate } from "./useGate";
import { useLensSets } from "./useLensSets";
import { useResumed } from "./useResumed";
import { useApply, useSaved } from "./useSaved";
import { useDevices } from "./useServices";

const ROUTES = { bellows: "Bellows", reciprocity: "Reciprocity" };

// One long timer would not do: it stands still while the phone sleeps.
function watchTime(onChange) {
  const timer = setInterval(onChange, 1000);
  const subscription = AppState.addEventListener("change", onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/**
 * The `exposure` of "bellows" or "reciprocity", with the ways to `edit` it and to `handOver` to the other tool. Once it
 * has lapsed on screen it reads as a new one, and `revive` is there. `alsoOpening` is as for useResumed.
 */
export function useExposure(tool, params, alsoOpening) {
  const { clock } = useDevices();
  const navigation = useNavigation();
  const apply = useApply();
  const [left] = useResumed(tool, (last, state) => ({
    ...openingFields(tool, last, params, clock.now()),
    ...alsoOpening?.(last, state),
  }));
  const lapsed = useSyncExternalStore(watchTime, () => hasLapsed(left, clock.now()));
  const exposure = lapsed ? { ...left, ...newExposure(tool, left) } : left;
  // What the first key brings up follows its answer.
  const begun = useDeferredValue(!isBlank(exposure));
  const shared = params?.from === OTHER_TOOL[tool] && params.time == null;

  function handOver() {
    apply(editExposure(tool, {}, { now: clock.now(), shared: true }));
    if (shared) navigation.popTo(ROUTES[OTHER_TOOL[tool]], undefined, { merge: true });
    else navigation.navigate(ROUTES[OTHER_TOOL[tool]], { from: tool });
  }

  const edit = (fields) => apply(editExposure(tool, fields, { now: clock.now(), shared }));
  const revive = () => apply(reviveExposure(tool, { now: clock.now(), shared }));
  return {
    exposure,
    begun,
    edit,
    handOver,
    revive: lapsed && !isBlank(left) ? revive : undefined,
  };
}

/** What workOut needs of the user's things: the saved `lens`, the `gate` behind it, and their `ownFilters`. */
export function useExposureGear(lensId, focalMm) {
  const sets = useLensSets();
  const defaultGate = useDefaultGate();
  const ownFilters = useSaved((state) => state.filters);
  const lens = savedLensOf(sets, lensId, focalMm);
  return { lens, gate: lens?.gate ?? defaultGate, ownFilters };
}
