import CameraHint from "#components/camera/CameraHint";
import { useResumedField } from "#hooks/useResumed";
import { CENTRED, isMoved } from "#photography/framing/movement";
import { gateParams } from "#photography/gear/gates";
import FilterHint from "./FilterHint";
import MovementHint from "./MovementHint";

function shortfallAdvice({ outOfSight, fitsTurned, fitsCentred }, { aspect, turns }) {
  if (outOfSight) return "The frame has left the phone’s view";
  if (fitsTurned) return `Hold the phone ${aspect < 1 === (turns % 2 === 0) ? "sideways" : "upright"} to fit it`;
  return fitsCentred && "The frame runs past the phone’s view";
}

/** Whatever keeps the frame from being the whole truth and what to do about it, then the filter and the movements. */
export default function FramingHints({ framing, moving, camera, plan, open, onTypeMovement }) {
  const [mono] = useResumedField("viewfinder", "mono");
  const [allLenses] = useResumedField("viewfinder", "allLenses");
  const { lens, set, gate, ownsLenses } = framing;
  const problem = framing.problem || moving.problem;
  const moved = isMoved(moving.movement);

  function addLenses() {
    framing.expectLenses();
    if (set) open("LensSet", { id: set.id });
    else open("LensSets", gateParams(gate));
  }

  if (camera.failed) return null;
  return (
    <>
      {problem ? <CameraHint title={problem} /> : null}
      {camera.ready && plan.seen && (
        <CameraHint icon="resize" title="Wider than device" detail={shortfallAdvice(plan, camera)} />
      )}
      {lens?.kind === "fisheye" && <CameraHint title="A fisheye takes in more than this" />}
      {!moved && plan.circle.out && <CameraHint title={plan.circle.text} />}
      {camera.plain && <CameraHint title="Plain preview" detail="Mono shows only in saved photos" />}
      {mono && <FilterHint />}
      {camera.ready && plan.optic.assumed && (
        <CameraHint
          icon="locate-outline"
          tone="ink"
          title="Approximate"
          label="Approximate framing. Calibrate"
          onPress={() => open("Calibration")}
        />
      )}
      {!ownsLenses && <CameraHint icon="add" tone="accent" title="Add lenses" onPress={addLenses} />}
      {moved && (
        <MovementHint
          movement={moving.movement}
          circle={plan.circle}
          onType={onTypeMovement}
          onCentre={() => moving.move(CENTRED)}
        />
      )}
      {!moved && allLenses && (gate.takesViewLenses || lens?.kind === "shift") && (
        <CameraHint
          icon="move"
          tone="ink"
          title="Drag the frame for rise or shift"
          accessibilityHint="Or type them"
          onPress={onTypeMovement}
        />
      )}
    </>
  );
}
