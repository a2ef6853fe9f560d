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

  function changeFilm() {
    film.toggle();
    printing.changeFilm();
  }

  // A plain preview can be neither measured nor inverted, so it gets no shutter.
  const working = !camera.plain && !camera.failed;
  const takesTaps = working && camera.ready && printing.usesLevels;
  const { pane } = loupe;
  const { region } = printing.prompt;
  const hints = camera.plain ? (
    <CameraHint {...PLAIN} label={`${PLAIN.title}. ${PLAIN.detail}`} onPress={tryAgain} />
  ) : (
    <NegativeHints film={film} printing={printing} />
  );

  return (
    <CameraPage title="Negative Camera">
      <View className="flex-1">
        <PinchArea
          className="flex-1 items-center justify-center"
          onLayout={measureStage}
          onPinch={loupe.pinch}
          onPinchEnd={loupe.endPinch}
          onTap={takesTaps ? (spot) => printing.point(loupe.regionAt(spot)) : undefined}
        >
          {/* Clear film and bare light print as black as the page, so the photo's edge is drawn. */}
          {stage && camera.ready && <View style={[styles.edge, pane]} />}
          {stage && (
            <View className="absolute overflow-hidden" style={camera.failed ? stage : pane}>
              <LiveView
                key={attempt}
                label={camera.plain ? "The negative as it is" : "The negative as a positive"}
                camera={camera}
                optic={loupe.running}
                size={pane}
                source={loupe.source}
                mirror={loupe.mirror}
                colourFor={printing.colourFor}
              >
                {region && <View testID="tapped-spot" style={[styles.ring, loupe.placeOf(region)]} />}
              </LiveView>
            </View>
          )}
        </PinchArea>
        <UprightLayer
          turns={camera.turns}
          badges={working && <NegativeBadges film={film} loupe={loupe} onChangeFilm={changeFilm} />}
          hints={camera.ready && hints}
        />
      </View>
      {working ? <NegativeDock camera={camera} mono={film.mono} loupe={loupe} printing={printing} /> : <CameraDock />}
    </CameraPage>
  );
}

const styles = StyleSheet.create({
  edge: { position: "absolute", boxShadow: "0 0 0 1px rgba(255, 255, 255, 0.25)" },
  ring: {
    position: "absolute",
    width: 28,
    height: 28,
    margin: -14,
    borderRadius: 14,
    borderWidth: 2,
    borderColor: "white",
    boxShadow: "0 0 0 1px black",
    pointerEvents: "none",
  },
});

export default function NegativeScreen(props) {
  return (
    <CameraAccess>
      <NegativeCamera {...props} />
    </CameraAccess>
  );
}
