import { View } from "react-native";
import ThemedText from "#components/ThemedText";
import { SMALL_FILM } from "#photography/optics/matchQuestion";
import MeasureChoice from "#screens/conversion/MeasureChoice";
import PrintCrops from "#screens/conversion/PrintCrops";

export default function ChartHeading({ sets, measure }) {
  return (
    <View className="gap-3 pb-1 pt-0.5">
      <ThemedText variant="heading" role="heading" aria-level={2}>
        Your lenses in 35 mm terms
      </ThemedText>
      <MeasureChoice measure={measure} />
      {measure.chosen === "print" && (
        <PrintCrops gates={[SMALL_FILM, ...sets.map(({ gate }) => gate)]} shape={measure.shape} />
      )}
    </View>
  );
}
