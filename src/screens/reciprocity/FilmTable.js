import { View } from "react-native";
import ThemedText from "#components/ThemedText";
import { spelledTime } from "#utils/timeText";

export default function FilmTable({ table }) {
  return (
    <>
      <View className="rounded-field bg-red-tint px-3 pb-1 pt-2.5">
        <View className="flex-row flex-wrap justify-between gap-x-3 pb-1.5">
          <ThemedText variant="caption">Metered</ThemedText>
          <ThemedText variant="caption">Corrected</ThemedText>
        </View>
        {table.map(([meteredS, correctedS]) => (
          <View key={meteredS} accessible className="flex-row justify-between gap-3 border-t border-red/10 py-1.5">
            <ThemedText tabular variant="label" className="shrink">
              {spelledTime(meteredS)}
            </ThemedText>
            <ThemedText tabular variant="label" className="shrink text-right font-bold text-red">
              {spelledTime(correctedS)}
            </ThemedText>
          </View>
        ))}
      </View>
      <ThemedText variant="caption">
        No exponent fits this film, so it keeps its published table. To use your own exponent, add a new profile.
      </ThemedText>
    </>
  );
}
