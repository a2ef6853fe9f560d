import { FlatList, View } from "react-native";
import { usePageScrolling } from "#hooks/usePageScrolling";
import CardSlice from "./CardSlice";

/** A page for a list of any length: `items` (with ids) in one card, between the `header` and `footer` cards. */
export default function ListPage({ items, renderRow, header, footer }) {
  return (
    <FlatList
      strictMode
      {...usePageScrolling()}
      data={items}
      initialNumToRender={14}
      windowSize={3}
      ListHeaderComponent={header ? <View className="gap-3 pb-3">{header}</View> : null}
      ListFooterComponent={footer ? <View className="gap-3">{footer}</View> : null}
      renderItem={({ item, index }) => (
        <CardSlice first={index === 0} last={index === items.length - 1}>
          {renderRow(item, index)}
        </CardSlice>
      )}
    />
  );
}
