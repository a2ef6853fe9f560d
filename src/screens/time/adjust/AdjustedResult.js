import { View } from "react-native";
import Figure from "#components/Figure";
import ResultCard from "#components/ResultCard";
import ThemedText from "#components/ThemedText";
import { multiplierText, stepText, timerText } from "#photography/darkroom/words";
import { roundTo } from "#utils/numbers";
import { clockText, spelledTime } from "#utils/timeText";

const HOUR_S = 3600;

// The difference of the two times as shown, so that the three figures add up.
function changeText(baseS, seconds) {
  const change = roundTo(seconds) - roundTo(baseS);
  return `${change < 0 ? "−" : "+"}${clockText(Math.abs(change))}`;
}

export default function AdjustedResult({ baseS, step, profileName }) {
  const { n, factor, seconds } = step ?? {};
  const error = step && !factor ? `“${profileName}” has no ${stepText(n)}.` : step?.error;
  const dense = Math.max(baseS, seconds ?? 0) >= HOUR_S;
  return (
    <ResultCard tone="teal" spoken={error ?? (seconds && `${stepText(n)}: ${spelledTime(seconds)}`)}>
      <Figure
        dense={dense}
        tone="teal"
        testID="adjusted-time"
        value={seconds && timerText(seconds)}
        caption={step ? `Time for ${stepText(n)}` : "Adjusted time"}
      />
      <View className="flex-row flex-wrap gap-x-3 min-[360px]:gap-x-6">
        <Figure dense={dense} testID="n-factor" value={factor && multiplierText(factor)} caption="Factor" />
        <Figure dense={dense} testID="time-change" value={seconds && changeText(baseS, seconds)} caption="Change" />
      </View>
      {error && (
        <ThemedText variant="caption" role="alert" className="w-full font-bold text-error">
          {error}
        </ThemedText>
      )}
    </ResultCard>
  );
}
