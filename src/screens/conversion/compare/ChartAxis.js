import { View } from "react-native";
import ThemedText from "#components/ThemedText";

const LABEL_WIDTH = 48;

export default function ChartAxis({ scale }) {
  return (
    <View aria-hidden className="h-8">
      {scale.ticks.map(({ text, x }) => (
        <ThemedText
          key={text}
          variant="caption"
          allowFontScaling={false}
          className="absolute top-1 text-center font-bold"
          style={{ left: x - LABEL_WIDTH / 2, width: LABEL_WIDTH }}
        >
          {text}
        </ThemedText>
      ))}
    </View>
  );
}
