import { useState } from "react";
import { StyleSheet, View } from "react-native";
import CameraAccess from "#components/camera/CameraAccess";
import CameraDock from "#components/camera/CameraDock";
import CameraHint from "#components/camera/CameraHint";
import CameraPage from "#components/camera/CameraPage";
import LiveView from "#components/camera/LiveView";
import PinchArea from "#components/camera/PinchArea";
import UprightLayer from "#components/camera/UprightLayer";
import { useCamera } from "#hooks/useCamera";
import { useLeaveAfterPhotos } from "#hooks/useLeaveAfterPhotos";
import { useStageSize } from "#hooks/useStageSize";
import NegativeBadges from "./NegativeBadges";
import NegativeDock from "./NegativeDock";
import NegativeHints from "./NegativeHints";
import { useFilmKind } from "./useFilmKind";
import { useLoupe } from "./useLoupe";
import { usePrinting } from "./usePrinting";

const PLAIN = { title: "Plain preview", detail: "No positive to show or save. Tap to retry." };

function NegativeCamera({ route }) {
  const camera = useCamera();
  const [stage, measureStage] = useStageSize();
  const [attempt, setAttempt] = useState(0);
  const film = useFilmKind(route.params);
  const loupe = useLoupe(camera, stage);
  const printing = usePrinting(film.mono, loupe.meteredRegion);
  useLeaveAfterPhotos();

  function tryAgain() {
    camera.report({ cameras: null, plain: false });
    setAttempt(attempt + 1);
  }

  // A plain preview can be neither measured nor inverted, so it gets no shutter.
  const working = !camera.plain && !camera.failed;
  const picksBase = working && camera.ready && printing.usesLevels;
  const hints = camera.plain ? (
    <CameraHint {...PLAIN} label={`${PLAIN.title}. ${PLAIN.detail}`} onPress={tryAgain} />
  ) : (
    <NegativeHints problem={film.problem} printing={printing} />
  );

  return (
    <CameraPage title="Negative Camera">
      <PinchArea
        className="absolute inset-0"
        onLayout={measureStage}
        onPinch={loupe.pinch}
        onPinchEnd={loupe.endPinch}
        onTap={picksBase ? (spot) => printing.pickBase(loupe.regionAt(spot)) : undefined}
      >
        {stage && (
          <LiveView
            key={attempt}
            label={camera.plain ? "The negative as it is" : "The negative as a positive"}
            camera={camera}
            optic={loupe.running}
            size={stage}
            source={loupe.source}
            mirror={loupe.mirror}
            colourFor={printing.colourFor}
          />
        )}
      </PinchArea>
      <View style={styles.overPicture}>
        <UprightLayer
          turns={camera.turns}
          badges={working && <NegativeBadges film={film} loupe={loupe} />}
          hints={camera.ready && hints}
        />
      </View>
      {working ? <NegativeDock camera={camera} mono={film.mono} loupe={loupe} printing={printing} /> : <CameraDock />}
    </CameraPage>
  );
}

const styles = StyleSheet.create({ overPicture: { flex: 1, marginBottom: 4, pointerEvents: "box-none" } });

export default function NegativeScreen(props) {
  return (
    <CameraAccess>
      <NegativeCamera {...props} />
    </CameraAccess>
  );
}
