import { useResumed } from "#hooks/useResumed";
import { useSaved } from "#hooks/useSaved";
import { useDevices } from "#hooks/useServices";
import { closeUp, hasLapsed } from "#photography/exposure/closeUp";
import { entryInAddress } from "#photography/gear/lengths";
import { paramText } from "#utils/addressParams";

/** An address with a length in it starts a new exposure. */
function opening(left, now, { focal, extension, time } = {}) {
  const linked = focal != null || extension != null;
  return {
    ...((linked || hasLapsed(left, now)) && { extension: { unit: left.extension.unit }, time: "", filter: "" }),
    ...(linked && { lensId: null, editedAt: now }),
    ...(focal != null && { focal: entryInAddress(paramText(focal), left.focal.unit) }),
    ...(extension != null && { extension: entryInAddress(paramText(extension), left.extension.unit) }),
    ...(time != null && { time: paramText(time), editedAt: now }),
  };
}

export function useExposure(params) {
  const { clock } = useDevices();
  const [left, edit] = useResumed("bellows", (last) => opening(last, clock.now(), params));
  const lenses = useSaved((state) => state.lenses);
  return closeUp(left, lenses, (fields) => edit({ ...fields, editedAt: clock.now() }));
}
