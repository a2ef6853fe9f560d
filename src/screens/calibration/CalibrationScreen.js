import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import CameraAccess from "#components/camera/CameraAccess";
import Card from "#components/Card";
import Field from "#components/Field";
import ScreenFrame from "#components/ScreenFrame";
import ScrollPage from "#components/ScrollPage";
import ThemedText from "#components/ThemedText";
import UnitSegments from "#components/UnitSegments";
import { useResumedField } from "#hooks/useResumed";
import { readDistance } from "#photography/gear/lengths";
import SightingCard from "./SightingCard";

// With larger text than this, a label and its unit no longer fit half a row.
const SIDE_BY_SIDE_SCALE = 1.3;

function useDistanceField(label, unit) {
  const { fontScale } = useWindowDimensions();
  const [text, setText] = useState("");
  const { value, error } = readDistance(text, label, unit);
  return [
    value,
    {
      label,
      unit,
      error,
      value: text,
      onChangeText: setText,
      className: fontScale > SIDE_BY_SIDE_SCALE ? "w-full" : "grow basis-2/5",
    },
  ];
}

function Calibration() {
  const [distanceUnit] = useResumedField("gear", "distanceUnit");
  const [unit, setUnit] = useState(distanceUnit === "ft" ? "in" : "cm");
  const [widthMm, widthField] = useDistanceField("Width", unit);
  const [distanceMm, distanceField] = useDistanceField("Distance", unit);
  return (
    <ScreenFrame title="Calibration">
      <ScrollPage>
        <Card
          title="1. Measure"
          className="gap-2 pt-3"
          aside={<UnitSegments units={["cm", "in"]} value={unit} onChange={setUnit} />}
        >
          <ThemedText variant="caption">
            Face a door or a shelf squarely, from a few paces. How wide is it, and how far from the phone?
          </ThemedText>
          <View className="flex-row flex-wrap gap-3">
            <Field {...widthField} />
            <Field {...distanceField} />
          </View>
        </Card>
        <SightingCard widthMm={widthMm} distanceMm={distanceMm} />
      </ScrollPage>
    </ScreenFrame>
  );
}

export default function CalibrationScreen() {
  return (
    <CameraAccess>
      <Calibration />
    </CameraAccess>
  );
}
