import CameraHint from "#components/camera/CameraHint";
import { gateParams } from "#photography/gear/gates";

/** Whatever keeps the frame from being the whole truth, and what to do about it. */
export default function FramingHints({ framing, camera, plan, open }) {
  const { problem, lens, set, gate, ownsLenses } = framing;
  const turnAdvice =
    camera.aspect < 1 === (camera.turns % 2 === 0)
      ? "Hold the phone sideways to fit it"
      : "Hold the phone upright to fit it";

  function addLenses() {
    framing.expectLenses();
    if (set) open("LensSet", { id: set.id });
    else open("LensSets", gateParams(gate));
  }

  if (camera.failed) return null;
  return (
    <>
      {problem ? <CameraHint title={problem} /> : null}
      {camera.ready && plan.tooWide && (
        <CameraHint icon="resize" title="Wider than device" detail={plan.fitsTurned && turnAdvice} />
      )}
      {lens?.kind === "fisheye" && <CameraHint title="A fisheye takes in more than this" />}
      {camera.plain && <CameraHint title="Plain preview" detail="Mono shows only in saved photos" />}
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
    </>
  );
}
