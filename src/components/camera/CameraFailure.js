import CameraMessage from "./CameraMessage";
import DockButton from "./DockButton";

export default function CameraFailure({ onRetry }) {
  return (
    <CameraMessage title="The camera did not start" message="Close any other app that is using it.">
      <DockButton lit title="Try again" onPress={onRetry} />
    </CameraMessage>
  );
}
