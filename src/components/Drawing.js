import { useState } from "react";
import { View } from "react-native";
import Svg, { G } from "react-native-svg";
import { useCardWidth } from "#hooks/useCardWidth";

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
        <G fontSize={12} fontWeight="700">
          {children(width)}
        </G>
      </Svg>
    </View>
  );
}
