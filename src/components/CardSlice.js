import { View } from "react-native";
import { joinClasses } from "#utils/joinClasses";

/** One row's share of a card, so that a long card can be a virtualised list. */
export default function CardSlice({ first, last, ruled = !first, className, children }) {
  return (
    <View
      className={joinClasses("bg-card px-4", first && "rounded-t-card pt-1.5", last && "mb-3 rounded-b-card pb-1.5")}
    >
      <View className={joinClasses("py-2", ruled && "border-t border-track", className)}>{children}</View>
    </View>
  );
}
