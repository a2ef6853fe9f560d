import { View } from "react-native";
import Field from "#components/Field";
import Figure from "#components/Figure";
import ThemedText from "#components/ThemedText";
import { useAnnouncement } from "#hooks/useAnnouncement";
import { mmText } from "#photography/gear/words";
import { blurCircle, depthText, hyperfocalDistance, rangeTexts, sharpRange } from "#photography/optics/depthOfField";
import { trimmedText } from "#utils/numbers";
import { useAperture, useDistance } from "./panelInputs";

export default function DepthPanel({ gate, lens }) {
  const { fNumber, field: apertureField } = useAperture();
  const { distanceMm, unit, field: distanceField } = useDistance(lens);
  const hyperfocalMm = lens && fNumber && hyperfocalDistance(lens.focalMm, fNumber, gate);
  const [near, far] =
    hyperfocalMm && distanceMm ? rangeTexts(sharpRange(lens.focalMm, hyperfocalMm, distanceMm), unit) : [];
  useAnnouncement(near && `Sharp from ${near} to ${far}`);
  return (
    <>
      <View aria-live="polite" className="gap-1.5 rounded-field bg-accent-tint px-3 py-2.5">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Figure testID="near-limit" value={near} caption="Near" />
          <Figure testID="far-limit" value={far} caption="Far" />
          <Figure testID="hyperfocal" value={hyperfocalMm && depthText(hyperfocalMm, unit)} caption="Hyperfocal" />
        </View>
        <ThemedText variant="caption">
          For a blur circle of {trimmedText(blurCircle(gate), 3)} mm
          {lens?.zoomMaxMm ? `, at ${mmText(lens.focalMm)}` : ""}.
        </ThemedText>
      </View>
      <Field {...apertureField} />
      <Field {...distanceField} />
    </>
  );
}
