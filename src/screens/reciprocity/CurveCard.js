import { View } from "react-native";
import Card from "#components/Card";
import ThemedText from "#components/ThemedText";
import { isPastTheClock } from "#utils/timeText";
import CurveDrawing from "./CurveDrawing";

const LEGEND = (
  <View aria-hidden className="max-w-full flex-row flex-wrap gap-x-3">
    <View className="flex-row items-center gap-1.5">
      <View className="h-1 w-3 rounded-full bg-red" />
      <ThemedText variant="caption">Corrected</ThemedText>
    </View>
    <View className="flex-row items-center gap-1.5">
      <View className="h-0.5 w-3 rounded-full bg-rim" />
      <ThemedText variant="caption">Metered</ThemedText>
    </View>
  </View>
);

export default function CurveCard({ film, reciprocity }) {
  return (
    <Card title="Film curve" aside={LEGEND} className="gap-2 pb-3">
      <CurveDrawing
        film={film}
        exposure={reciprocity && !isPastTheClock(reciprocity.correctedS) ? reciprocity : null}
      />
    </Card>
  );
}
