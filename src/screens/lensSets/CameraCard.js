import { useState } from "react";
import Card from "#components/Card";
import Segments from "#components/Segments";
import ThemedText from "#components/ThemedText";
import Touchable from "#components/Touchable";
import { useApply } from "#hooks/useSaved";
import { changeCamera, chooseBack } from "#photography/gear/lensChanges";
import BacksModal from "./BacksModal";
import CameraRow from "./CameraRow";

/** A set's camera, and the switch between its backs. */
export default function CameraCard({ set }) {
  const apply = useApply();
  const [choosing, setChoosing] = useState(false);
  return (
    <Card className="pt-3">
      <CameraRow camera={set} onChange={(camera) => apply(changeCamera(set, camera))} />
      {set.gate && (
        <Segments
          wraps
          label="Back in use"
          options={set.gates.map(({ formatId, shortName }) => ({ value: formatId, title: shortName }))}
          value={set.gate.formatId}
          onChange={(formatId) => apply(chooseBack(set.id, formatId))}
        >
          <Touchable
            label="Backs and masks"
            className="grow items-center justify-center px-2.5"
            onPress={() => setChoosing(true)}
          >
            <ThemedText variant="label" maxFontSizeMultiplier={1.4} className="text-info">
              + Back
            </ThemedText>
          </Touchable>
        </Segments>
      )}
      {choosing && <BacksModal set={set} onClose={() => setChoosing(false)} />}
    </Card>
  );
}
