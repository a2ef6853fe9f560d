import { useWindowDimensions, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import ThemedText from "#components/ThemedText";
import { usePalette } from "#hooks/usePalette";
import { isProcess, lengthOf } from "#photography/timer/countdown";
import { leftText, stepCaption } from "#photography/timer/words";
import { PALETTES, withOpacity } from "#theme/tokens";
import { clamp } from "#utils/numbers";

const STROKE = 12;

/** The largest figures that fit inside the ring. The widths are a heavy system font's, in ems. */
function figureSize(text, diameter) {
  const ems = [...text].reduce((sum, character) => sum + (/\w/.test(character) ? 0.66 : 0.3), 0);
  return Math.round(diameter * Math.min(0.34, 0.8 / ems));
}

function Ring({ diameter, share, colour }) {
  const centre = diameter / 2;
  const circle = { cx: centre, cy: centre, r: centre - STROKE / 2, fill: "none", strokeWidth: STROKE };
  const around = 2 * Math.PI * circle.r;
  return (
    <View aria-hidden className="absolute inset-0">
      <Svg width={diameter} height={diameter}>
        <Circle {...circle} stroke={withOpacity(usePalette().rim, 0.35)} />
        {share > 0 && (
          <Circle
            {...circle}
            stroke={colour}
            strokeLinecap="round"
            strokeDasharray={[around * share, around]}
            transform={`rotate(-90 ${centre} ${centre})`}
          />
        )}
      </Svg>
    </View>
  );
}

/** The time left in a ring that empties, with what it is for above and what to do below. */
export default function Dial({ timer, standing, advice: { prompt, urgent, since } = {} }) {
  const palette = usePalette();
  const { width, height } = useWindowDimensions();
  // A process leaves room for its steps.
  const diameter = Math.round(clamp(Math.min(width - 40, height * (isProcess(timer) ? 0.36 : 0.45)), 244, 480));
  const step = timer.steps[standing.index];
  const left = step.seconds ? leftText(timer, standing) : "–";
  const fontSize = figureSize(left, diameter);
  const dim = palette === PALETTES.dimRed;
  const filled = urgent && !dim;
  return (
    <View className="grow items-center justify-center gap-3">
      <View role="timer" className="items-center justify-center" style={{ width: diameter, height: diameter }}>
        <Ring
          diameter={diameter}
          share={standing.leftMs / lengthOf(step)}
          colour={withOpacity(palette.teal, dim || standing.phase === "paused" ? 0.45 : 1)}
        />
        <View className="h-10 justify-end" style={{ width: diameter * 0.64 }}>
          <ThemedText
            variant="label"
            aria-live="polite"
            numberOfLines={2}
            maxFontSizeMultiplier={1}
            className="text-center text-muted"
          >
            {stepCaption(timer, standing)}
          </ThemedText>
        </View>
        <ThemedText
          tabular
          testID={step.seconds ? "time-left" : undefined}
          maxFontSizeMultiplier={1}
          className="font-black"
          style={{ fontSize, lineHeight: Math.round(fontSize * 1.15), opacity: dim ? 0.8 : 1 }}
        >
          {left}
        </ThemedText>
        <View className="h-10">
          {prompt && (
            <View
              className="rounded-full px-4 py-1.5"
              style={{ backgroundColor: filled ? palette.teal : palette.card }}
            >
              <ThemedText tabular variant="strong" maxFontSizeMultiplier={1.15} className={filled && "text-on-accent"}>
                {prompt}
              </ThemedText>
            </View>
          )}
        </View>
      </View>
      {since && (
        <ThemedText
          tabular
          variant="title"
          testID="time-since"
          maxFontSizeMultiplier={1.4}
          className="max-w-full text-center"
        >
          {since}
        </ThemedText>
      )}
    </View>
  );
}
