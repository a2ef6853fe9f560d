import { Children } from "react";
import { useWindowDimensions, View } from "react-native";
import { useCardWidth } from "#hooks/useCardWidth";

/** Equal columns inside a Card: as many as give each tile `tileWidth` at the user's text size. */
export default function TileGrid({ label, role = "radiogroup", tileWidth, children }) {
  const { fontScale } = useWindowDimensions();
  const tiles = Children.toArray(children);
  const most = Math.max(1, Math.floor(useCardWidth() / fontScale / tileWidth));
  // Evens out the rows, so that the last is not left with one tile.
  const columns = Math.ceil(tiles.length / Math.ceil(tiles.length / most));
  return (
    <View role={role} aria-label={label} className="-m-[3px] flex-row flex-wrap">
      {tiles.map((tile) => (
        // Just short of a full row, which rounding could otherwise wrap.
        <View key={tile.key} className="p-[3px]" style={{ width: `${99.99 / columns}%` }}>
          {tile}
        </View>
      ))}
    </View>
  );
}
