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

function captionOf(step, { words, error }) {
  if (error) return "Check temperature";
  if (!step) return "Adjusted time";
  return `${words ? "Estimate" : "Time"} for ${stepText(step.n)}`;
}

function faultOf(step, profileName) {
  if (!step || step.factor) return step?.error;
  return profileName
    ? `“${profileName}” has no ${stepText(step.n)}.`
    : `${stepText(step.n)} needs a development profile.`;
}

export default function AdjustedResult({ baseS, step, stepError, temperature, warmth, profileName }) {
  const { factor, seconds } = step ?? {};
  const caption = captionOf(step, temperature);
  const error = stepError ?? faultOf(step, profileName);
  const dense = Math.max(baseS, seconds ?? 0) >= HOUR_S;
  return (
    <ResultCard tone="teal" spoken={error ?? (seconds && `${caption}: ${spelledTime(seconds)}`)}>
      <Figure
        dense={dense}
        tone="teal"
        testID="adjusted-time"
        value={seconds && timerText(seconds)}
        caption={caption}
      />
      <View className="flex-row flex-wrap gap-x-3 min-[360px]:gap-x-6">
        <Figure dense={dense} testID="n-factor" value={factor && multiplierText(factor)} caption="Factor" />
        {temperature.words ? (
          <Figure
            dense={dense}
            testID="temperature-factor"
            value={multiplierText(roundTo(warmth, 2))}
            caption={temperature.words}
          />
        ) : (
          <Figure dense={dense} testID="time-change" value={seconds && changeText(baseS, seconds)} caption="Change" />
        )}
      </View>
      {error && (
        <ThemedText variant="caption" role="alert" className="w-full font-bold text-error">
          {error}
        </ThemedText>
      )}
    </ResultCard>
  );
}
