import { gateOptions } from "#photography/gear/gateOptions";
import { onDemand } from "#utils/onDemand";
import { useOnDemand } from "./useOnDemand";
import { useSaved } from "./useSaved";

const OTHER_NAMES = onDemand(() => import("#photography/gear/otherNames"));

/** Every format, and every camera if wanted, for a picker. Their other names are kept out of start-up. */
export function useGateOptions(withCameras) {
  const customFormats = useSaved((state) => state.customFormats);
  const names = useOnDemand(OTHER_NAMES);
  return gateOptions(customFormats, withCameras, names?.otherNamesOf);
}
