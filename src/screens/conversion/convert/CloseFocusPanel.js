import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import Button from "../../../components/Button";
import LengthField from "../../../components/LengthField";
import { useLengthInput } from "../../../hooks/useLengthInput";
import { imageDistance, infinityDraw } from "../../../maths/closeFocus";
import { equivalentText } from "../../../maths/conversionText";
import { lengthFieldText, readLength } from "../../../utils/inputRules";
import { trimmedText } from "../../../utils/numberText";
import PanelAnswer from "./PanelAnswer";

const readExtension = (text, unit) => readLength(text, "Bellows extension", unit);

function measuringHint(lens) {
  if (lens?.flangeMm) return `From film to lens board. This telephoto needs about ${lens.flangeMm} mm at infinity.`;
  if (lens && infinityDraw(lens) === null)
    return "For a telephoto: its focal length, plus how far you racked out from infinity.";
  return "From the film to the middle of the lens.";
}

export default function CloseFocusPanel({ gate, lens, unit }) {
  const navigation = useNavigation();
  const draw = useLengthInput(readExtension, { text: "", unit });
  const imageMm = lens && draw.value && imageDistance(lens, draw.value);
  const focuses = Boolean(imageMm) && draw.value >= (infinityDraw(lens) ?? lens.focalMm);
  const tooShort = lens?.flangeMm
    ? `This lens needs about ${lens.flangeMm} mm to focus at all.`
    : "Extension shorter than focal length";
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
        error={imageMm && !focuses ? tooShort : draw.error}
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
