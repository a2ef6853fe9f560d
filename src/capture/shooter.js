import { withinTime } from "#utils/withinTime";

const CAMERA_LIMIT_MS = 8000;
const PICTURE_LIMIT_MS = 10000;

/** Takes pictures strictly one at a time, each through the optic that it was framed with. */
export function createShooter(discard) {
  let camera, onAttach;
  let line = Promise.resolve();
  let absences = 0;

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

  async function expose(view, absencesAtPress) {
    const picture = (await cameraWith(view.optic.id, absencesAtPress)).shoot(view);
    return withinTime(PICTURE_LIMIT_MS, picture).catch((error) => {
      // One that turns up too late must not leave its file behind.
      picture.then(discard).catch(() => {});
      throw error;
    });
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
      const absencesAtPress = absences;
      const picture = line.then(() => expose(view, absencesAtPress));
      line = picture.catch(() => {});
      return picture;
    },
  };
}
