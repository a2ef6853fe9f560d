import { withinTime } from "#utils/withinTime";

const CAMERA_LIMIT_MS = 8000;
const PICTURE_LIMIT_MS = 10000;
// After this long with no picture, as when the app was put away, the phone no longer points at what was framed.
const STALL_LIMIT_MS = 15000;

/** Takes pictures strictly one at a time, each through the optic that it was framed with. */
export function createShooter(discard, clock) {
  let camera, onAttach;
  let line = Promise.resolve();
  let absences = 0;
  let lastTakenAt = -Infinity;

  async function cameraWith(opticId, absencesAtPress) {
    if (camera?.opticId === opticId) return camera;
    // Once the camera has failed to come, the presses already in line do not each wait for it again.
    if (absences > absencesAtPress) throw new Error("No camera");
    const attached = new Promise((resolve) => (onAttach = () => camera.opticId === opticId && resolve(camera)));
    return withinTime(CAMERA_LIMIT_MS, attached).catch((error) => {
      absences += 1;
      throw error;
    });
  }

  async function expose(view, pressedAt, absencesAtPress) {
    const { shoot } = await cameraWith(view.optic.id, absencesAtPress);
    const startedAt = clock.now();
    if (startedAt - Math.max(pressedAt, lastTakenAt) > STALL_LIMIT_MS) throw new Error("Too late");
    const taking = shoot(view);
    const picture = await withinTime(PICTURE_LIMIT_MS, taking).catch((error) => {
      // One that turns up too late must not leave its file behind.
      taking.then(discard).catch(() => {});
      throw error;
    });
    lastTakenAt = startedAt;
    return picture;
  }

  return {
    /** Offers a camera, { opticId, shoot }, until the returned function is called. */
    attach(offered) {
      camera = offered;
      onAttach?.();
      return () => {
        if (camera === offered) camera = null;
      };
    },

    shoot(view) {
      const [pressedAt, absencesAtPress] = [clock.now(), absences];
      const picture = line.then(() => expose(view, pressedAt, absencesAtPress));
      line = picture.catch(() => {});
      return picture;
    },
  };
}
