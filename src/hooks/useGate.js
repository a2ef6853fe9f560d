import { gateOf } from "#photography/gear/gates";
import { defaultOf } from "#state/storageFormat";
import { useSaved } from "./useSaved";

/** The gate of a built-in or custom format, or null when there is no such format. */
export function useGate({ formatId, cameraId }) {
  const customFormats = useSaved((state) => state.customFormats);
  return gateOf({ formatId, cameraId }, customFormats);
}

const FIRST_DEFAULT = gateOf({ formatId: defaultOf("settings").defaultFormatId });

export const useDefaultGate = () =>
  useGate({ formatId: useSaved((state) => state.settings.defaultFormatId) }) ?? FIRST_DEFAULT;
