import Card from "#components/Card";
import GateRow from "#components/GateRow";
import LengthField from "#components/LengthField";
import Notice from "#components/Notice";
import { UNKNOWN_FORMAT } from "#photography/gear/gates";
import { lensNameText } from "#photography/gear/words";
import CatalogueLensRow from "./CatalogueLensRow";
import FocalChips from "./FocalChips";

export default function LensCard({ choice }) {
  const { gate, lens, focal, chooseGate, chooseLens } = choice;
  return (
    <Card className="pt-3">
      <GateRow gate={gate} onPick={chooseGate} />
      {!gate && <Notice tone="error">{UNKNOWN_FORMAT}</Notice>}
      <LengthField label="Focal length" input={focal} hint={lens?.system && lensNameText(lens)} />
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
