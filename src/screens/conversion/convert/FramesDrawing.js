import { View } from "react-native";
import { G, Line, Rect, Text } from "react-native-svg";
import Drawing from "#components/Drawing";
import ThemedText from "#components/ThemedText";
import { usePalette } from "#hooks/usePalette";
import { FULL_FRAME } from "#photography/gear/formats";
import { focalText } from "#photography/gear/words";
import { cropFactor, equivalentText, isShape, printCrop, sharedMeasure } from "#photography/optics/conversion";
import { shapeText } from "#photography/optics/measures";

const MAX_HEIGHT = 168;
const MARGIN = 3;
const SHARED_MEASURES = { diagonal: "diagonal", long: "long side", short: "short side" };

const centred = (width, height) => ({ x: -width / 2, y: -height / 2, width, height, rx: 3, strokeWidth: 2 });

/** Both frames as they cover the scene: 35 mm is enlarged until the chosen measure is the same in both. */
function Frames({ gate, basis }) {
  const { accent, amber, ink } = usePalette();
  const crop = cropFactor(gate, basis);
  const small = { widthMm: FULL_FRAME.widthMm / crop, heightMm: FULL_FRAME.heightMm / crop };
  const measure = sharedMeasure(basis, gate);
  const printed = isShape(basis);
  const shown = printed ? printCrop(gate, basis) : gate;
  const widest = Math.max(gate.widthMm, small.widthMm);
  const tallest = Math.max(gate.heightMm, small.heightMm);
  return (
    <Drawing
      label={`The ${gate.formatName} frame over the 35 mm frame, ${printed ? `both cropped to ${basis}` : `drawn with the same ${SHARED_MEASURES[measure]}`}`}
      height={MAX_HEIGHT}
    >
      {(room) => {
        const scale = Math.min((room - 2 * MARGIN) / widest, (MAX_HEIGHT - 2 * MARGIN) / tallest);
        const film = centred(gate.widthMm * scale, gate.heightMm * scale);
        const x = measure === "short" ? 0 : film.x;
        const y = measure === "long" ? 0 : film.y;
        return (
          <G transform={`translate(${room / 2} ${MAX_HEIGHT / 2})`}>
            <Rect
              {...centred(shown.widthMm * scale, shown.heightMm * scale)}
              fill={accent}
              fillOpacity={printed ? 0.2 : 0.12}
            />
            <Rect {...film} fill="none" stroke={accent} />
            {printed ? (
              <Text y={4} textAnchor="middle" fill={ink}>{`${shapeText(basis)} print`}</Text>
            ) : (
              <Line x1={x} y1={-y} x2={-x} y2={y} stroke={accent} strokeOpacity={0.45} />
            )}
            <Rect
              {...centred(small.widthMm * scale, small.heightMm * scale)}
              fill="none"
              stroke={amber}
              strokeDasharray="6 4"
            />
          </G>
        );
      }}
    </Drawing>
  );
}

export default function FramesDrawing({ gate, lens, basis }) {
  return (
    <View className="gap-2">
      <Frames gate={gate} basis={basis} />
      <View className="flex-row flex-wrap justify-center gap-x-4">
        <View className="max-w-full flex-row items-center gap-1.5">
          <View className="h-3 w-4 rounded-sm border-2 border-accent" />
          <ThemedText className="shrink text-xs font-bold text-accent">
            {gate.shortName}
            {lens && ` · ${focalText(lens)}`}
          </ThemedText>
        </View>
        <View className="max-w-full flex-row items-center gap-1.5">
          <View className="h-3 w-4 rounded-sm border-2 border-dashed border-amber" />
          <ThemedText className="shrink text-xs font-bold text-amber">
            35 mm{lens && ` · ${equivalentText(lens, gate, basis)} mm`}
          </ThemedText>
        </View>
      </View>
    </View>
  );
}
