import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import Button from "#components/Button";
import { lengthFieldText } from "#photography/gear/lengths";
import { equivalentText } from "#photography/optics/conversion";
import { trimmedText } from "#utils/numbers";
import ExtensionField from "./ExtensionField";
import PanelAnswer from "./PanelAnswer";
import { useExtension } from "./panelInputs";

export default function CloseFocusPanel({ gate, lens, unit }) {
  const navigation = useNavigation();
  const extension = useExtension(lens, unit);
  const { magnification } = extension;
  const focuses = magnification !== null;
  const imageMm = focuses && lens.focalMm * (1 + magnification);
  const equivalentOf = (focalMm) => `${equivalentText({ focalMm }, gate)} mm`;
  // Bellows is given the optical extension, so that it needs no flange.
  const exposure = focuses && { focal: lengthFieldText(lens.focalMm, "mm"), extension: lengthFieldText(imageMm, "mm") };
  return (
    <View className="mt-1 gap-3 border-t border-track pt-4">
      <PanelAnswer
        testID="close-equivalent"
        lead="Up close it frames like"
        value={focuses && equivalentOf(imageMm)}
        note={
          focuses
            ? `At ${trimmedText(magnification, 2)}× life size. At infinity it is ${equivalentOf(lens.focalMm)}.`
            : "A lens frames tighter as the bellows draw out."
        }
      />
      <ExtensionField extension={extension} camera={gate.camera} />
      <Button
        variant="tinted"
        title="Work out the exposure"
        disabled={!focuses}
        onPress={() => navigation.navigate("Bellows", exposure)}
      />
    </View>
  );
}
