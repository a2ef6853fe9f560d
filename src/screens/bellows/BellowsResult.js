import { View } from "react-native";
import CorrectedTimeCard from "#components/exposure/CorrectedTimeCard";
import Figure from "#components/Figure";
import { factorText, stopsText, thirdsText } from "#photography/exposure/words";

export default function BellowsResult({ worked: { meteredS, filters, bellows, fault, factor, correctedS } }) {
  const stops = Math.log2(factor);
  return (
    <CorrectedTimeCard
      tone="amber"
      seconds={correctedS}
      note={fault ?? (meteredS && !factor ? "Add bellows or a filter" : undefined)}
      spoken={factor && `Factor ${factorText(factor)}, or ${stopsText(stops)}`}
    >
      <View className="max-w-full gap-x-4 min-[390px]:flex-row min-[390px]:flex-wrap">
        <Figure
          testID="exposure-factor"
          value={factor && `×${factorText(factor)}`}
          caption={factor && filters.length ? (bellows ? "With filter" : "Filter alone") : "Factor"}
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
