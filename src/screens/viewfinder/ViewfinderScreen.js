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
import { useDevices } from "#hooks/useServices";
import { useStageSize } from "#hooks/useStageSize";
import { lineAt } from "#photography/framing/frameTags";
import { monoThrough } from "#photography/framing/monoFilters";
import { isMoved } from "#photography/framing/movement";
import { mmText } from "#photography/gear/words";
import FrameMask from "./FrameMask";
import FrameTags from "./FrameTags";
import FramingBadges from "./FramingBadges";
import FramingHints from "./FramingHints";
import Level from "./Level";
import MovementModal from "./MovementModal";
import SetPickerModal from "./SetPickerModal";
import { useFramePlan } from "./useFramePlan";
import { useFraming } from "./useFraming";
import { useMovement } from "./useMovement";
import ViewButtons from "./ViewButtons";

function Viewfinder({ route, navigation }) {
  const { haptics } = useDevices();
  const camera = useCamera();
  const framing = useFraming(route.params);
  const moving = useMovement(route.params, framing);
  const [stage, measureStage] = useStageSize();
  const plan = useFramePlan(framing, moving.movement, camera, stage);
  const leave = useLeaveAfterPhotos();
  const [mono] = useResumedField("viewfinder", "mono");
  const [filter] = useResumedField("viewfinder", "filter");
  const [sheet, setSheet] = useState(null);

  const { gate, focalMm, lens } = framing;
  const { turns } = camera;
  const { drawing, circle } = plan;
  const showing = camera.ready && Boolean(drawing);
  const moved = isMoved(moving.movement);
  const colour = mono ? monoThrough(filter) : null;
  const typeMovement = () => setSheet("movement");
  const closeSheet = () => setSheet(null);
  const open = (name, params) => leave(() => navigation.navigate(name, params));

  function editSets() {
    if (!framing.ownsLenses) framing.expectLenses();
    open("LensSets");
  }

  function chooseLine(line) {
    if (!line) return;
    haptics.light();
    framing.chooseFocal({ focalMm: line.focalMm, lensId: line.lens?.id });
  }

  function viewNow() {
    // A fisheye takes in more than its frame, by an unknown amount.
    const seen = lens?.kind === "fisheye" ? { equivalentMm: plan.seen?.equivalentMm } : plan.seen;
    const through = { gate, focalMm, label: lens?.label, ...moving.movement, filter: mono ? filter : null, seen };
    return { optic: plan.optic, share: plan.share, turns, colour, lens: through };
  }

  return (
    <CameraPage title="Viewfinder">
      {/* Room for the badges, which held sideways lie at both ends. */}
      <View className={turns % 2 ? "flex-1 py-[35px]" : "flex-1 pt-[70px]"}>
        <View className="flex-1">
          <PinchArea
            className="flex-1"
            onLayout={measureStage}
            onPinch={framing.pinch}
            onPinchEnd={framing.endPinch}
            onTap={showing ? (spot) => chooseLine(lineAt(drawing.lines, spot, stage)) : undefined}
            drag={showing ? moving.dragAt(drawing.pointsPerMm, turns) : undefined}
          >
            {stage && (
              <LiveView
                label={`The scene through ${mmText(focalMm)} on ${gate.shortName}`}
                camera={camera}
                optic={plan.running}
                size={stage}
                source={drawing.source}
                colourFor={() => colour}
              >
                <FrameMask
                  stage={stage}
                  drawing={drawing}
                  circleMm={moved || circle.out ? lens?.circleMm : undefined}
                  uncovered={circle.out}
                />
                <Level captioned={moved} />
              </LiveView>
            )}
          </PinchArea>
          {showing && <FrameTags lines={drawing.lines} stage={stage} turns={turns} onChoose={chooseLine} />}
        </View>
        <UprightLayer
          turns={turns}
          badges={<FramingBadges framing={framing} onTypeMovement={typeMovement} />}
          hints={<FramingHints {...{ framing, moving, camera, plan, open }} onTypeMovement={typeMovement} />}
        />
      </View>
      <CameraDock
        turns={turns}
        shutter={<Shutter camera={plan.outOfSight ? { ...camera, ready: false } : camera} viewNow={viewNow} />}
        action={
          framing.hasSets && (
            <DockIcon icon="disc-outline" label="Lens sets" turns={turns} onPress={() => setSheet("sets")} />
          )
        }
      >
        <ViewButtons turns={turns} square={gate.widthMm === gate.heightMm} />
      </CameraDock>
      {sheet === "movement" && (
        <MovementModal movement={moving.movement} gate={gate} onMove={moving.move} onClose={closeSheet} />
      )}
      {sheet === "sets" && (
        <SetPickerModal chosenId={framing.set?.id} onPick={framing.chooseSet} onEdit={editSets} onClose={closeSheet} />
      )}
    </CameraPage>
  );
}

export default function ViewfinderScreen(props) {
  // A lens set comes back here by address, which must count even if it is the one that the screen opened with.
  const { params } = props.route;
  const [arrival, setArrival] = useState({ params, count: 0 });
  if (params !== arrival.params) setArrival({ params, count: arrival.count + 1 });
  return (
    <CameraAccess>
      <Viewfinder key={arrival.count} {...props} />
    </CameraAccess>
  );
}
