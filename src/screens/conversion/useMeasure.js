import { useState } from "react";
import { useResumed } from "#hooks/useResumed";
import { measureInAddress } from "#photography/optics/measures";

/** How frames are lined up, in every view: what is `chosen`, the print's `shape`, and the `basis` that they make. */
export function useMeasure(address, matchedTo) {
  const name = matchedTo?.group === "sensor" ? "sensorBasis" : "basis";
  const [left, edit] = useResumed("measure", () => measureInAddress(address, name).fields);
  const [error, setError] = useState(() => measureInAddress(address, name).error);
  const chosen = left[name];
  return {
    name,
    chosen,
    shape: left.shape,
    basis: chosen === "print" ? left.shape : chosen,
    error,
    choose(next) {
      setError(undefined);
      edit({ [name]: next });
    },
    chooseShape: (shape) => edit({ shape }),
  };
}
