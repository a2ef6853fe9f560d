import { useState } from "react";
import { Platform, View } from "react-native";
import Svg, { G } from "react-native-svg";
import { useCardWidth } from "#hooks/useCardWidth";

// SVG text in a browser would otherwise not be in the system font.
const FONT = Platform.select({ web: "-apple-system, BlinkMacSystemFont, Segoe UI, Roboto, sans-serif" });

/** An SVG as wide as its card, with a text alternative. `children(width)` draws in points, so text keeps its size. */
export default function Drawing({ label, height, children }) {
  const assumed = useCardWidth();
  const [measured, setMeasured] = useState(0);
  const width = measured || assumed;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="overflow-hidden"
      style={{ height }}
      onLayout={(event) => setMeasured(event.nativeEvent.layout.width)}
    >
      <Svg width={width} height={height}>
        <G fontFamily={FONT} fontSize={12} fontWeight="700">
          {children(width)}
        </G>
      </Svg>
    </View>
  );
}
