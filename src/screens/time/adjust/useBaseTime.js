import { useResumedField } from "#hooks/useResumed";
import { BASE_TIME_LIMITS, readBaseTime } from "#photography/darkroom/inputs";
import { timerText } from "#photography/darkroom/words";

/** The time to adjust: what was typed, else the calculator's answer, unrounded. */
export function useBaseTime(calculatedS) {
  const [typed, type] = useResumedField("adjust", "base");
  const answerS = calculatedS >= BASE_TIME_LIMITS.min ? calculatedS : null;
  return {
    ...(typed == null ? { value: answerS } : readBaseTime(typed)),
    text: typed ?? (answerS ? timerText(answerS) : ""),
    type,
    answerS,
    fromCalculator: typed == null && answerS !== null,
  };
}
