import { useDeferredValue } from "react";
import Card from "#components/Card";
import LengthField from "#components/LengthField";
import Notice from "#components/Notice";
import Segments from "#components/Segments";
import { drawBeyondCamera } from "#photography/exposure/bellows";
import { lengthInput, readFocal } from "#photography/gear/lengths";
import BellowsDrawing from "./BellowsDrawing";
import { AddedField, ExtensionField, MagnificationField, SubjectFields } from "./MeasureFields";
import SavedLensRow from "./SavedLensRow";

const MEASURES = [
  { value: "extension", title: "Total" },
  { value: "added", title: "Added" },
  { value: "magnification", title: "Ratio" },
  { value: "subject", title: "Subject" },
];
const FIELDS = {
  extension: ExtensionField,
  added: AddedField,
  magnification: MagnificationField,
  subject: SubjectFields,
};

function FocalField({ entry, onEdit }) {
  // A focal length that is typed is no longer the saved lens. A change of unit still is.
  const input = lengthInput(readFocal, entry, (focal) => onEdit(focal.mm ? { focal } : { focal, lensId: null }));
  return <LengthField label="Focal length" input={input} />;
}

function ReachNotice({ lens, magnification }) {
  const beyond = drawBeyondCamera(lens, magnification);
  if (!beyond) return null;
  const { camera, maxDrawMm, neededMm, atLeast } = beyond;
  return (
    <Notice tone="warning" title={`${camera} cannot draw that far`}>
      {`This needs ${atLeast ? "over" : "about"} ${Math.round(neededMm)} mm, and its bellows reach about ${Math.round(maxDrawMm)} mm.`}
    </Notice>
  );
}

export default function DrawCard({ exposure, worked: { measure, bellows }, savedLens, gate, onEdit }) {
  const { magnification, length, error } = bellows ?? {};
  const MeasureField = FIELDS[measure];
  const drawing = useDeferredValue(
    <BellowsDrawing magnification={magnification} length={length} pupilRatio={savedLens?.pupilRatio} />,
  );
  return (
    <Card className="py-3">
      <SavedLensRow lens={savedLens} onEdit={onEdit} />
      <FocalField entry={exposure.focal} onEdit={onEdit} />
      <Segments label="Measure by" options={MEASURES} value={measure} onChange={(next) => onEdit({ measure: next })} />
      <MeasureField
        entry={exposure[measure]}
        image={exposure.image}
        lens={savedLens}
        gate={gate}
        error={error}
        atInfinity={magnification === 0}
        onEdit={(fields) => onEdit({ ...fields, measure })}
      />
      {savedLens && magnification !== undefined && <ReachNotice lens={savedLens} magnification={magnification} />}
      {drawing}
    </Card>
  );
}
