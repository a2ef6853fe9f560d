import { View } from "react-native";
import ThemedText from "#components/ThemedText";
import { printCrop } from "#photography/optics/conversion";

const BOX = { width: 76, height: 52 };
const MOST_FRAMES = 6;

function PrintCrop({ gate, shape }) {
  const crop = printCrop(gate, shape);
  const scale = Math.min(BOX.width / gate.widthMm, BOX.height / gate.heightMm);
  const sizeOf = ({ widthMm, heightMm }) => ({ width: widthMm * scale, height: heightMm * scale });
  const percent = Math.round((100 * crop.widthMm * crop.heightMm) / (gate.widthMm * gate.heightMm));
  return (
    <View
      accessible
      role="img"
      aria-label={`The print uses ${percent}% of the ${gate.shortName} frame`}
      className="min-w-[76px] max-w-[45%] items-center"
    >
      <View className="mb-1 justify-center" style={{ height: BOX.height }}>
        <View className="items-center justify-center rounded-sm bg-rim/30" style={sizeOf(gate)}>
          <View className="rounded-sm border-2 border-accent bg-accent-tint" style={sizeOf(crop)} />
        </View>
      </View>
      <ThemedText className="text-center max-w-full text-xs font-bold">{gate.shortName}</ThemedText>
      <ThemedText variant="caption">{percent}% used</ThemedText>
    </View>
  );
}

const distinctFormats = (gates) => [...new Map(gates.map((gate) => [gate.formatId, gate])).values()];

/** Each format's frame, with the part of it that a print of this shape uses. */
export default function PrintCrops({ gates, shape }) {
  return (
    <View className="flex-row flex-wrap justify-evenly gap-2">
      {distinctFormats(gates)
        .slice(0, MOST_FRAMES)
        .map((gate) => (
          <PrintCrop key={gate.formatId} gate={gate} shape={shape} />
        ))}
    </View>
  );
}
