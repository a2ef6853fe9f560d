import { View } from "react-native";
import CardSlice from "./CardSlice";
import LongList from "./LongList";

/** A page for a list of any length: `items` (with ids) in one card, between the `header` and `footer` cards. */
export default function ListPage({ items, renderRow, header, footer }) {
  const lastIndex = items.length - 1;
  return (
    <LongList
      data={items}
      initialNumToRender={14}
      header={header ? <View className="gap-3 pb-3">{header}</View> : null}
      footer={footer ? <View className="gap-3">{footer}</View> : null}
      renderItem={({ item, index }) => (
        <CardSlice first={index === 0} last={index === lastIndex}>
          {renderRow(item, index)}
        </CardSlice>
      )}
    />
  );
}
