import { View } from "react-native";
import GlyphIcon from "#components/GlyphIcon";
import IconButton from "#components/IconButton";
import ThemedText from "#components/ThemedText";
import Touchable from "#components/Touchable";
import { useApply } from "#hooks/useSaved";
import { useDevices } from "#hooks/useServices";
import { replaceTimer } from "#photography/sheets/batches";
import { isProcess } from "#photography/timer/countdown";
import { leftText, titleOf } from "#photography/timer/words";
import { PALETTES } from "#theme/tokens";
import { useSoundHeldBack, useStanding } from "./useTimer";

const ONE_LINE = { variant: "label", numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

/** A timer in one line, dark in either appearance. Once it has ended it can be put away. */
export default function RunningBar({ timer, palette = PALETTES.dark, onOpen }) {
  const { clock } = useDevices();
  const apply = useApply();
  const { standing, advice } = useStanding(timer);
  const ended = standing.phase === "ended";
  const name = isProcess(timer) && !ended ? timer.steps[standing.index].name : titleOf(timer);
  const brief = useSoundHeldBack(standing) ? "tap for sound" : advice.brief;
  const left = ended ? null : leftText(timer, standing);
  const ink = { color: palette.ink };
  return (
    <View className="flex-row rounded-well" style={{ backgroundColor: palette.card }}>
      <Touchable
        testID="running-bar"
        label={`Open the timer: ${[name, brief, left].filter(Boolean).join(", ")}`}
        className="flex-1 flex-row items-center gap-1 pl-3.5"
        onPress={onOpen}
      >
        <ThemedText {...ONE_LINE} className="shrink font-bold" style={ink}>
          {name}
        </ThemedText>
        <ThemedText {...ONE_LINE} className="shrink-0 grow" style={ink}>
          {brief && `· ${brief}`}
        </ThemedText>
        {left && (
          <View className="flex-row items-center gap-0.5 pl-1 pr-2">
            <ThemedText {...ONE_LINE} tabular className="text-xl font-extrabold" style={{ color: palette.teal }}>
              {left}
            </ThemedText>
            <GlyphIcon name="chevron-forward" size={16} colour={palette.teal} />
          </View>
        )}
      </Touchable>
      {ended && (
        <IconButton
          icon="close"
          label="Put the timer away"
          colour={palette.muted}
          onPress={() => apply(replaceTimer(null, clock.now()))}
        />
      )}
    </View>
  );
}
