import { View } from "react-native";
import CorrectedTimeCard from "#components/CorrectedTimeCard";
import Figure from "#components/Figure";
import { factorText, stopsText, thirdsText } from "#photography/exposure/words";

export default function BellowsResult({ exposure: { factor, correctedS, filter } }) {
  const stops = Math.log2(factor);
  return (
    <CorrectedTimeCard
      tone="amber"
      seconds={correctedS}
      spoken={factor && `Factor ${factorText(factor)}, or ${stopsText(stops)}`}
    >
      <View className="max-w-full gap-x-4 min-[390px]:flex-row min-[390px]:flex-wrap">
        <Figure
          testID="exposure-factor"
          value={factor && `×${factorText(factor)}`}
          caption={filter.value > 1 ? "With filter" : "Factor"}
        />
        <Figure
          testID="stops"
          value={factor && `+${thirdsText(stops)}`}
          caption={factor ? stopsText(stops) : "Stops"}
        />
      </View>
    </CorrectedTimeCard>
  );
}
