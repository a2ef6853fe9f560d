import { View } from "react-native";
import ThemedText from "#components/ThemedText";
import BasisChoice from "#screens/conversion/BasisChoice";

export default function ChartHeading(basisChoice) {
  return (
    <View className="gap-3 pb-1 pt-0.5">
      <ThemedText variant="heading" role="heading" aria-level={2}>
        Your lenses in 35 mm terms
      </ThemedText>
      <BasisChoice {...basisChoice} />
    </View>
  );
}
