import { View } from "react-native";
import ResultCard from "#components/ResultCard";
import ThemedText from "#components/ThemedText";
import { useCardWidth } from "#hooks/useCardWidth";
import { usePalette } from "#hooks/usePalette";
import { splitMix } from "#photography/darkroom/dilution";
import { ouncesText } from "#photography/darkroom/volumes";
import { fixedText } from "#utils/numbers";
import MixStatus, { statusOf } from "./MixStatus";
import { PARTS } from "./parts";

const NO_VOLUMES = Object.keys(PARTS).map((part) => ({ part }));

// Widths of the heaviest system figures, in ems, and of a volume's unit and gap, in points.
const DIGIT_EM = 0.66;
const POINT_EM = 0.32;
const UNIT_AND_GAP = 27;

/** Every volume is a headline, so they share the largest size that keeps them on one line. */
function fittingSize(volumes, room) {
  const ems = volumes.reduce((sum, { text = "0.0" }) => sum + (text.length - 1) * DIGIT_EM + POINT_EM, 0);
  return Math.floor((room - volumes.length * UNIT_AND_GAP) / ems);
}

export default function VolumesResult({ mixer }) {
  const palette = usePalette();
  const room = useCardWidth();
  const { mix, total } = mixer;
  const volumes = mix ? splitMix(mix).map((volume) => ({ ...volume, text: fixedText(volume.ml, 1) })) : NO_VOLUMES;
  const status = statusOf(mixer, volumes);
  const largest = room < 300 ? 36 : 48;
  const fontSize = Math.min(largest, fittingSize(volumes, room));
  const sentences = [...volumes.map(({ part, text }) => `${PARTS[part].label} ${text} ml`), status.warning];

  return (
    <ResultCard tone="green" className="gap-x-1 pt-2" spoken={mix && sentences.filter(Boolean).join(". ")}>
      {volumes.map(({ part, text, ml }) => {
        const { label, tone, testID } = PARTS[part];
        const color = palette[text ? tone : "muted"];
        return (
          <View key={part} accessible>
            <View className="justify-end" style={{ minHeight: largest + 6 }}>
              <ThemedText
                tabular
                testID={text && testID}
                allowFontScaling={false}
                className="font-black"
                style={{ color, fontSize, lineHeight: fontSize + 6 }}
              >
                {text ?? "–"}
                {text && (
                  <ThemedText
                    allowFontScaling={false}
                    className="font-bold web:!leading-none"
                    style={{ color, lineHeight: fontSize + 6 }}
                  >
                    {" ml"}
                  </ThemedText>
                )}
              </ThemedText>
            </View>
            {total.system && (
              <ThemedText
                tabular
                variant="label"
                testID={text && "ounces"}
                maxFontSizeMultiplier={1.1}
                className="font-bold"
              >
                {text ? ouncesText(ml, total.system) : "–"}
              </ThemedText>
            )}
            <ThemedText variant="caption" maxFontSizeMultiplier={1.4}>
              {label}
            </ThemedText>
          </View>
        );
      })}
      <MixStatus {...status} />
    </ResultCard>
  );
}
