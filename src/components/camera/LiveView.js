import { useIsFocused } from "@react-navigation/native";
import { View } from "react-native";
import { useCameraKit, useCaptureQueue, useShooting } from "#hooks/useCaptureQueue";
import { useInForeground } from "#hooks/useInForeground";
import CameraFailure from "./CameraFailure";

/**
 * The camera's picture through `optic`, at `size`, under its `children`. It shows the centred `source` share of the
 * picture, with `mirror`, in the colour that `colourFor` gives for each frame (see device/camera/painter.js).
 */
export default function LiveView({ camera, optic, size, source, mirror, colourFor, label, children }) {
  const { CameraFeed } = useCameraKit();
  const { attach } = useCaptureQueue();
  const focused = useIsFocused();
  const inForeground = useInForeground();
  // Android counts a permission question as the background, and a burst has to outlast one.
  const shooting = useShooting();
  const offer = (shoot) => attach({ opticId: optic.id, shoot });

  if (camera.failed) return <CameraFailure onRetry={() => camera.report({ failed: false, cameras: null })} />;
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={label}
        testID="live-view"
        className="absolute inset-0 items-center justify-center overflow-hidden"
      >
        {((focused && inForeground) || shooting) && (
          <CameraFeed
            size={size}
            optic={optic}
            look={{ source, mirror, colourFor }}
            onReport={camera.report}
            onSteady={offer}
          />
        )}
      </View>
      {camera.ready && children}
    </>
  );
}
