import { View } from "react-native";
import ThemedText from "#components/ThemedText";
import { SMALL_FILM } from "#photography/optics/matchQuestion";
import { PurposeChoice } from "#screens/conversion/PurposeChoice";
import SideChoice from "#screens/conversion/SideChoice";

export default function ChartHeading({ sets, measure }) {
  return (
    <View className="gap-3 pb-1 pt-0.5">
      <ThemedText variant="heading" role="heading" aria-level={2}>
        Your lenses in 35 mm terms
      </ThemedText>
      <SideChoice measure={measure}>
        <PurposeChoice measure={measure} gates={[SMALL_FILM, ...sets.map(({ gate }) => gate)]} />
      </SideChoice>
    </View>
  );
}
