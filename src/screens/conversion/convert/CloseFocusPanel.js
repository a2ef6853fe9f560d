import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import Button from "#components/Button";
import LengthField from "#components/LengthField";
import { bellowsDraw } from "#photography/exposure/bellows";
import { lengthFieldText, readExtension } from "#photography/gear/lengths";
import { imageDistance, measuringHint, tooShortText } from "#photography/optics/closeFocus";
import { equivalentText } from "#photography/optics/conversion";
import { trimmedText } from "#utils/numbers";
import PanelAnswer from "./PanelAnswer";
import { usePanelLength } from "./usePanelLength";

export default function CloseFocusPanel({ gate, lens, unit }) {
  const navigation = useNavigation();
  const draw = usePanelLength("extension", readExtension, unit);
  const measured = Boolean(lens && draw.value);
  const imageMm = measured && imageDistance(lens, draw.value);
  const focuses = measured && Boolean(bellowsDraw(lens, draw.value).factor);
  const equivalentOf = (focalMm) => `${equivalentText({ focalMm }, gate)} mm`;
  return (
    <View className="mt-1 gap-3 border-t border-track pt-4">
      <PanelAnswer
        testID="close-equivalent"
        lead="Up close it frames like"
        value={focuses && equivalentOf(imageMm)}
        note={
          focuses
            ? `At ${trimmedText(imageMm / lens.focalMm - 1, 2)}× life size. At infinity it is ${equivalentOf(lens.focalMm)}.`
            : "A lens frames tighter as the bellows draw out."
        }
      />
      <LengthField
        label="Bellows extension"
        input={draw}
        error={measured && !focuses ? tooShortText(lens) : draw.error}
        hint={measuringHint(lens)}
      />
      <Button
        variant="tinted"
        title="Work out the exposure"
        disabled={!focuses}
        onPress={() =>
          navigation.navigate("Bellows", {
            focal: lengthFieldText(lens.focalMm, "mm"),
            extension: lengthFieldText(imageMm, "mm"),
          })
        }
      />
    </View>
  );
}
