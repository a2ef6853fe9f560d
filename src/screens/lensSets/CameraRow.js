import { useState } from "react";
import ConfirmModal from "#components/ConfirmModal";
import GateRow from "#components/GateRow";
import IconButton from "#components/IconButton";
import { useSaved } from "#hooks/useSaved";
import { choiceOf, gatesOfSet, oversizeBacks } from "#photography/gear/gates";
import { quotedNames } from "#photography/gear/words";
import OwnCameraModal from "./OwnCameraModal";

function lossesText(camera, next, replaced, customFormats) {
  const backs = oversizeBacks({ ...camera, ...next }, customFormats).map(({ shortName }) => ({ name: shortName }));
  return [
    backs.length > 0 && `${quotedNames(backs)} will not fit it, and will be taken off.`,
    replaced && camera.ownCamera && "The name and bellows that you typed will be forgotten.",
  ]
    .filter(Boolean)
    .join(" ");
}

/** Shows and changes a set's `camera`: { formatId, cameraId, ownCamera }. It asks before a change that loses anything. */
export default function CameraRow({ camera, inset, onChange }) {
  const customFormats = useSaved((state) => state.customFormats);
  const [described, setDescribed] = useState(null);
  const [doubt, setDoubt] = useState(null);
  const [gate] = gatesOfSet(camera, customFormats);

  function propose(next) {
    const losses = lossesText(camera, next, next.cameraId !== gate?.cameraId, customFormats);
    if (losses) setDoubt({ next, losses });
    else onChange(next);
  }

  // An unlisted camera stays the same camera when only its format is corrected.
  const pick = (picked) =>
    propose({ ...choiceOf(picked), ownCamera: picked.cameraId === gate?.cameraId ? camera.ownCamera : undefined });

  function confirm() {
    setDoubt(null);
    onChange(doubt.next);
  }

  return (
    <>
      <GateRow
        gate={gate}
        inset={inset}
        onPick={pick}
        onUnlisted={gate && (() => setDescribed(gate.cameraId ? { formatId: gate.formatId } : camera))}
      >
        {gate && (!inset || camera.ownCamera) && (
          <IconButton
            icon="create-outline"
            tone="accent"
            label="Camera name and bellows"
            className={inset ? "ml-1 bg-card" : "ml-1 bg-well"}
            onPress={() => setDescribed(camera)}
          />
        )}
      </GateRow>
      {described && <OwnCameraModal camera={described} onSave={propose} onClose={() => setDescribed(null)} />}
      {doubt && (
        <ConfirmModal
          title="Change the camera?"
          message={`${doubt.losses} No lens is lost.`}
          icon="swap-horizontal"
          confirmTitle="Change camera"
          onConfirm={confirm}
          onClose={() => setDoubt(null)}
        />
      )}
    </>
  );
}
