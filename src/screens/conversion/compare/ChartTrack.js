import { View } from "react-native";
import ThemedText from "#components/ThemedText";
import { usePalette } from "#hooks/usePalette";
import { lensCountText, wholeFocalText } from "#photography/gear/words";
import { equivalentRange, shortFocalText } from "#photography/optics/conversion";
import { stackLabels } from "#photography/optics/scaleLayout";

const LABEL_HEIGHT = 30;
const LANE_HEIGHT = 32;

/** One set's lenses, each at its 35 mm equivalent and labelled with its own focal length. */
export default function ChartTrack({ set, basis, scale }) {
  const backgroundColor = usePalette()[set.tone];
  const ranges = set.lenses.map((lens) => equivalentRange(lens, set.gate, basis));
  const ends = ranges.flat().sort((a, b) => a - b);
  const [from, to] = [ends[0], ends.at(-1)].map(scale.positionOf);
  const marks = set.lenses.map((lens, index) => ({
    text: shortFocalText(lens),
    x: scale.positionOf(Math.sqrt(ranges[index][0] * ranges[index][1])),
  }));
  const { labels, dots, laneCount } = stackLabels(marks, scale.width);
  const spread = [...new Set([ends[0], ends.at(-1)].map(wholeFocalText))].join(" to ");

  return (
    <View
      accessible
      role="img"
      aria-label={`${set.name}: ${lensCountText(set.lenses.length)}, like ${spread} mm`}
      className="gap-1 pb-2.5 pt-1"
    >
      {scale.ticks.map(({ text, x }) => (
        <View key={text} className="absolute bottom-0 top-0 w-px bg-track" style={{ left: x }} />
      ))}
      <ThemedText className="max-w-full self-start bg-card pr-1 text-xs font-bold" style={{ color: backgroundColor }}>
        {set.name}
      </ThemedText>
      <View style={{ height: laneCount * LANE_HEIGHT + (dots.length ? 6 : 0) }}>
        <View
          className="absolute h-0.5"
          style={{ left: from, width: to - from, top: LABEL_HEIGHT / 2 - 1, backgroundColor }}
        />
        {labels.map(({ text, left, width, lane }) => (
          <View
            key={text}
            className="absolute items-center justify-center rounded-full"
            style={{ left, width, top: lane * LANE_HEIGHT, height: LABEL_HEIGHT, backgroundColor }}
          >
            <ThemedText allowFontScaling={false} className="text-2xs font-bold text-on-accent">
              {text}
            </ThemedText>
          </View>
        ))}
        {dots.map((x) => (
          <View key={x} className="absolute bottom-0 h-1 w-1 rounded-full" style={{ left: x - 2, backgroundColor }} />
        ))}
      </View>
    </View>
  );
}
