import { useState } from "react";
import { Platform, useWindowDimensions, View } from "react-native";
import Svg, { G } from "react-native-svg";
import { PAGE_COLUMN } from "../theme/tokens";

// SVG text in a browser would otherwise not be in the system font.
const FONT = Platform.select({ web: "-apple-system, BlinkMacSystemFont, Segoe UI, Roboto, sans-serif" });

/** An SVG as wide as its card, with a text alternative. `children(width)` draws in points, so text keeps its size. */
export default function Drawing({ label, height, children }) {
  const window = useWindowDimensions();
  const [measured, setMeasured] = useState(0);
  // Until measured, assume a card on a page, so that the first frame is already right.
  const width = measured || Math.min(window.width, PAGE_COLUMN.maxWidth) - 4 * PAGE_COLUMN.paddingHorizontal;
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
