import { View } from "react-native";
import Segments from "#components/Segments";
import ThemedText from "#components/ThemedText";
import { BASES } from "#photography/optics/conversion";

export default function BasisChoice({ basis, onBasis }) {
  return (
    <View className="gap-1.5">
      <Segments label="Measure by" options={BASES} value={basis} onChange={onBasis} />
      <ThemedText variant="caption">{BASES.find(({ value }) => value === basis).advice}</ThemedText>
    </View>
  );
}
