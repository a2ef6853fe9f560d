import Card from "../../../components/Card";
import LengthField from "../../../components/LengthField";
import GateRow from "../../../components/GateRow";
import Notice from "../../../components/Notice";
import { UNKNOWN_FORMAT } from "../../../utils/addressParams";
import { lensNameText, mmText } from "../../../utils/lensText";
import CatalogueLensRow from "./CatalogueLensRow";
import FocalChips from "./FocalChips";

function hintFor({ gate, lens, focal }) {
  if (lens?.label && gate.camera?.kind !== "view") return lensNameText(lens);
  return focal.value && focal.text.trim() !== String(focal.value) ? `That is ${mmText(focal.value)}.` : undefined;
}

export default function LensCard({ choice }) {
  const { gate, lens, focal, chooseGate, chooseLens, typeFocal } = choice;
  return (
    <Card className="pt-3">
      <GateRow gate={gate} onPick={chooseGate} />
      {!gate && <Notice tone="error">{UNKNOWN_FORMAT}</Notice>}
      <LengthField label="Focal length" input={focal} hint={hintFor(choice)} onChangeText={typeFocal} />
      {gate && !gate.camera && <FocalChips gate={gate} focalMm={focal.value} onPick={chooseLens} />}
      {gate?.camera?.kind === "view" && <CatalogueLensRow gate={gate} lens={lens} onPick={chooseLens} />}
      {lens?.kind === "fisheye" && (
        <Notice title="No angle for a fisheye">
          It bends straight lines to take in far more, often 180° across the diagonal, so the formula for ordinary
          lenses does not apply.
        </Notice>
      )}
    </Card>
  );
}
