import CameraDock from "#components/camera/CameraDock";
import DockButton from "#components/camera/DockButton";
import DockIcon from "#components/camera/DockIcon";
import Shutter from "#components/camera/Shutter";
import { useResumedField } from "#hooks/useResumed";
import BrightnessBar from "./BrightnessBar";

export default function NegativeDock({ camera, mono, loupe, printing }) {
  const [mirrorOn, setMirrorOn] = useResumedField("negative", "mirror");
  const { turns } = camera;
  const { optic, share, mirror } = loupe;
  const { compensating, locked, usesLevels, thirds, choose } = printing;
  const viewNow = () => ({ optic, share, mirror, colour: printing.colourNow(), fine: true });

  function reset() {
    printing.reset();
    loupe.reset();
  }

  return (
    <CameraDock
      turns={turns}
      above={<BrightnessBar thirds={thirds} turns={turns} onChange={(next) => choose({ thirds: next })} />}
      shutter={<Shutter camera={camera} viewNow={viewNow} />}
      action={
        <DockIcon
          icon="refresh"
          label="Reset"
          turns={turns}
          haptic="light"
          disabled={!printing.adjusted && loupe.zoom === 1}
          onPress={reset}
        />
      }
    >
      {!mono && (
        <DockButton
          turns={turns}
          icon="color-filter"
          title="Orange mask"
          brief="Mask"
          label="Orange mask compensation"
          on={compensating}
          onPress={() => choose({ compensating: !compensating })}
        />
      )}
      <DockButton
        turns={turns}
        icon="swap-horizontal"
        title="Mirror"
        on={mirrorOn}
        onPress={() => setMirrorOn(!mirrorOn)}
      />
      <DockButton
        turns={turns}
        icon={locked ? "lock-closed" : "lock-open"}
        title="Lock levels"
        brief="Lock"
        on={locked}
        disabled={!usesLevels || !camera.ready}
        onPress={() => choose({ locked: !locked })}
      />
    </CameraDock>
  );
}
