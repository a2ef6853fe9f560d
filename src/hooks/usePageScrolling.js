import { Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { PAGE_COLUMN } from "#theme/tokens";

/** Props for a ScrollView or FlatList that fills a page or a sheet: clear of the home bar and the keyboard. */
export function usePageScrolling(content) {
  const { bottom } = useSafeAreaInsets();
  return {
    automaticallyAdjustKeyboardInsets: true,
    // A browser counts its own scroll to a focused field as a drag.
    keyboardDismissMode: Platform.OS === "web" ? "none" : "on-drag",
    keyboardShouldPersistTaps: "handled",
    contentContainerStyle: { ...PAGE_COLUMN, paddingTop: 2, paddingBottom: bottom + 20, ...content },
  };
}
