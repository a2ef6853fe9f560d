import { useEffect, useState } from "react";
import { useApply } from "#hooks/useSaved";
import { useServices } from "#hooks/useServices";
import { BASE_TIME_LIMITS, readBaseTime } from "#photography/darkroom/inputs";
import { timerText } from "#photography/darkroom/words";
import { editSettings } from "#utils/changes";

/** The time to adjust: what was typed, else the calculator's answer, unrounded, else the last visit's. */
export function useBaseTime(typed, calculatedS) {
  const { saved } = useServices();
  const apply = useApply();
  const [lastS] = useState(() => saved.getState().settings.lastBaseTimeS);
  const answerS = calculatedS >= BASE_TIME_LIMITS.min ? calculatedS : null;
  const filledS = answerS ?? lastS;
  const { value, error } = typed === undefined ? { value: filledS } : readBaseTime(typed);

  useEffect(() => {
    if (value) apply(editSettings({ lastBaseTimeS: value }));
  }, [apply, value]);

  return {
    value,
    error,
    text: typed ?? (filledS ? timerText(filledS) : ""),
    answerS,
    fromCalculator: typed === undefined && answerS !== null,
  };
}
