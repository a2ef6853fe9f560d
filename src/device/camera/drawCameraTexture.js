import { AppState, PixelRatio, Platform } from "react-native";
import { createPainter } from "./painter";
import { watchScreenTurns } from "./screenTurns";

// expo-gl does not say when a frame arrives. This gap gives the camera's 30 a second on 60, 90 and 120 Hz displays.
const FRAME_GAP_MS = 28;

// iOS runs no GL behind a system question: drawing would pile up, and a query would block until it is answered.
const mayUseGl = () => AppState.currentState === "active";

/** Draws a CameraView into a GLView until the returned function is called. */
export function drawCameraTexture({ gl, glView, cameraView, latest, onFlowing, onUndrawable }) {
  let texture, request, stopped;
  let paintedAt = -Infinity;
  let screenTurns = 0;
  const unwatchScreen = watchScreenTurns((turns) => (screenTurns = turns));

  function release() {
    // On iOS it would change the session while the camera is closing it. Ids repeat, so a later release could take the
    // next screen's texture; instead the next texture with this id replaces it.
    if (Platform.OS === "ios") return;
    // Unpatched, a frame that arrives during the release crashes Android. The view may be gone, and its frames with it.
    const destroy = () => glView.destroyObjectAsync(texture).catch(() => {});
    cameraView.pausePreview().then(destroy, destroy);
  }

  function keepPainting(paint) {
    request = requestAnimationFrame((now) => {
      keepPainting(paint);
      if (now - paintedAt < FRAME_GAP_MS || !mayUseGl()) return;
      const first = paintedAt === -Infinity;
      // On both platforms the name becomes a texture with the first frame, so long as nothing here binds it sooner.
      if (first && !gl.isTexture(texture)) return;
      paintedAt = now;
      const { look, size } = latest.current;
      const [width, height] = [size.width, size.height].map((side) => PixelRatio.getPixelSizeForLayoutSize(side));
      paint(texture, look, { width, height }, screenTurns);
      gl.endFrameEXP();
      if (first) onFlowing();
    });
  }

  async function start() {
    const paint = createPainter(gl, { arrivesMirrored: true });
    texture = await glView.createCameraTextureAsync(cameraView);
    if (stopped) release();
    else keepPainting(paint);
  }

  start().catch(() => stopped || onUndrawable());
  return () => {
    stopped = true;
    unwatchScreen();
    cancelAnimationFrame(request);
    if (texture) release();
  };
}
