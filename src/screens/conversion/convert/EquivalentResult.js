import { View } from "react-native";
import Figure from "#components/Figure";
import ResultCard from "#components/ResultCard";
import {
  characterOf,
  cropFactor,
  equivalentFocal,
  equivalentText,
  lensAngleText,
} from "#photography/optics/conversion";
import { fixedText } from "#utils/numbers";

function describe(lens, gate) {
  if (lens.kind === "fisheye") return "fisheye";
  return lens.zoomMaxMm ? "zoom" : characterOf(equivalentFocal(lens.focalMm, gate));
}

export default function EquivalentResult({ gate, lens }) {
  const equivalent = lens && equivalentText(lens, gate);
  const zoom = Boolean(lens?.zoomMaxMm);
  return (
    <ResultCard spoken={lens && `Like ${equivalent} mm on 35 mm`}>
      <Figure
        dense={zoom}
        tone="accent"
        testID="equivalent"
        value={equivalent}
        unit="mm"
        caption={lens ? `on 35 mm · ${describe(lens, gate)}` : "on 35 mm"}
      />
      <View className="flex-row flex-wrap gap-x-3 min-[360px]:gap-x-6">
        <Figure dense={zoom} testID="crop-factor" value={lens && `${fixedText(cropFactor(gate), 2)}×`} caption="Crop" />
        <Figure dense={zoom} testID="angle-diagonal" value={lens && lensAngleText(lens, gate)} caption="Diagonal" />
      </View>
    </ResultCard>
  );
}
