import { useState } from "react";
import { View } from "react-native";
import CameraAccess from "#components/camera/CameraAccess";
import CameraDock from "#components/camera/CameraDock";
import CameraPage from "#components/camera/CameraPage";
import DockIcon from "#components/camera/DockIcon";
import LiveView from "#components/camera/LiveView";
import PinchArea from "#components/camera/PinchArea";
import Shutter from "#components/camera/Shutter";
import UprightLayer from "#components/camera/UprightLayer";
import { useCamera } from "#hooks/useCamera";
import { useLeaveAfterPhotos } from "#hooks/useLeaveAfterPhotos";
import { useResumedField } from "#hooks/useResumed";
import { useStageSize } from "#hooks/useStageSize";
import { mmText } from "#photography/gear/words";
import { MONO } from "#utils/colourMatrix";
import FrameMask from "./FrameMask";
import FramingBadges from "./FramingBadges";
import FramingHints from "./FramingHints";
import SetPickerModal from "./SetPickerModal";
import { useFramePlan } from "./useFramePlan";
import { useFraming } from "./useFraming";
import ViewButtons from "./ViewButtons";

function Viewfinder({ route, navigation }) {
  const camera = useCamera();
  const framing = useFraming(route.params);
  const [stage, measureStage] = useStageSize();
  const plan = useFramePlan(framing, camera, stage);
  const leave = useLeaveAfterPhotos();
  const [mono] = useResumedField("viewfinder", "mono");
  const [pickingSet, setPickingSet] = useState(false);

  const { gate, focalMm, lens } = framing;
  const { turns } = camera;
  const colour = mono ? MONO : null;
  const open = (name, params) => leave(() => navigation.navigate(name, params));
  function editSets() {
    if (!framing.ownsLenses) framing.expectLenses();
    open("LensSets");
  }
  const viewNow = () => ({ optic: plan.optic, share: plan.share, colour, lens: { gate, focalMm, label: lens?.label } });

  return (
    <CameraPage title="Viewfinder">
      {/* Room for the badges, which held sideways lie at both ends. */}
      <View className={turns % 2 ? "flex-1 py-[35px]" : "flex-1 pt-[70px]"}>
        <PinchArea className="flex-1" onLayout={measureStage} onPinch={framing.pinch} onPinchEnd={framing.endPinch}>
          {stage && (
            <LiveView
              label={`The scene through ${mmText(focalMm)} on ${gate.shortName}`}
              camera={camera}
              optic={plan.running}
              size={stage}
              source={plan.layout.source}
              colourFor={() => colour}
            >
              <FrameMask stage={stage} frame={plan.layout.frame} overflows={plan.overflows} />
            </LiveView>
          )}
        </PinchArea>
        <UprightLayer
          turns={turns}
          badges={<FramingBadges framing={framing} />}
          hints={<FramingHints framing={framing} camera={camera} plan={plan} open={open} />}
        />
      </View>
      <CameraDock
        turns={turns}
        shutter={<Shutter camera={camera} viewNow={viewNow} />}
        action={
          <DockIcon
            icon="disc-outline"
            label="Lens sets"
            turns={turns}
            onPress={framing.hasSets ? () => setPickingSet(true) : editSets}
          />
        }
      >
        <ViewButtons turns={turns} square={gate.widthMm === gate.heightMm} />
      </CameraDock>
      {pickingSet && (
        <SetPickerModal
          chosenId={framing.set?.id}
          onPick={framing.chooseSet}
          onEdit={editSets}
          onClose={() => setPickingSet(false)}
        />
      )}
    </CameraPage>
  );
}

export default function ViewfinderScreen(props) {
  return (
    <CameraAccess>
      <Viewfinder {...props} />
    </CameraAccess>
  );
}
