import Card from "#components/Card";
import GateRow from "#components/GateRow";
import LengthField from "#components/LengthField";
import Notice from "#components/Notice";
import { useLensSetOptions } from "#hooks/useLensSetOptions";
import { UNKNOWN_FORMAT } from "#photography/gear/gates";
import { focalText, lensNameText } from "#photography/gear/words";
import BackChoice from "#screens/conversion/BackChoice";
import { laterPart } from "#screens/conversion/laterPart";
import FocalChips, { MOST_OWN_CHIPS } from "./FocalChips";

const CatalogueLensRow = laterPart("CatalogueLensRow");

function hintOf(lens, namedBelow) {
  if (lens?.label) return namedBelow ? null : lensNameText(lens);
  return lens?.zoomMaxMm && `That is a zoom of ${focalText(lens)}.`;
}

export default function LensCard({ choice }) {
  const { gate, set, lens, focal, chooseGate, chooseLens } = choice;
  const setOptions = useLensSetOptions();
  const byName = gate?.camera?.kind === "view" || set?.lenses.length > MOST_OWN_CHIPS;
  return (
    <Card className="pt-3">
      <GateRow gate={set ? { ...gate, name: set.name } : gate} firstOptions={setOptions} onPick={chooseGate} />
      {!gate && <Notice tone="error">{UNKNOWN_FORMAT}</Notice>}
      <BackChoice set={set} />
      <LengthField label="Focal length" input={focal} hint={hintOf(lens, byName)} />
      {gate && (
        <FocalChips
          gate={gate}
          lensId={lens?.setId && lens.id}
          focalMm={lens?.zoomMaxMm ? null : focal.value}
          onPick={chooseLens}
        />
      )}
      {byName && <CatalogueLensRow gate={gate} lens={lens} onPick={chooseLens} />}
      {lens?.kind === "fisheye" && (
        <Notice title="No angle for a fisheye">
          It bends straight lines to take in far more, often 180° across the diagonal, so the formula for ordinary
          lenses does not apply.
        </Notice>
      )}
    </Card>
  );
}
