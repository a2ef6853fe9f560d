import { useState } from "react";
import AfterAnswer from "#components/AfterAnswer";
import Card from "#components/Card";
import LengthField from "#components/LengthField";
import Notice from "#components/Notice";
import Segments from "#components/Segments";
import ThemedText from "#components/ThemedText";
import Touchable from "#components/Touchable";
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
  const [unfolded, setUnfolded] = useState(false);
  const choosing = unfolded || measure !== "extension";

  function chooseMeasure(next) {
    setUnfolded(true);
    onEdit({ measure: next });
  }

  return (
    <Card className="py-3">
      <SavedLensRow lens={savedLens} onEdit={onEdit} />
      <FocalField entry={exposure.focal} onEdit={onEdit} />
      {choosing && <Segments label="Measure by" options={MEASURES} value={measure} onChange={chooseMeasure} />}
      <MeasureField
        entry={exposure[measure]}
        image={exposure.image}
        lens={savedLens}
        gate={gate}
        error={error}
        atInfinity={magnification === 0}
        onEdit={(fields) => onEdit({ ...fields, measure })}
      />
      {!choosing && (
        <Touchable className="-my-3 justify-center self-start" onPress={() => setUnfolded(true)}>
          <ThemedText variant="label" className="text-accent">
            Tubes or a ratio?
          </ThemedText>
        </Touchable>
      )}
      {savedLens && magnification !== undefined && <ReachNotice lens={savedLens} magnification={magnification} />}
      <AfterAnswer>
        <BellowsDrawing magnification={magnification} length={length} pupilRatio={savedLens?.pupilRatio} />
      </AfterAnswer>
    </Card>
  );
}
