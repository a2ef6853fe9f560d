import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePageScrolling } from "#hooks/usePageScrolling";
import { PAGE_COLUMN } from "#theme/tokens";
import { joinClasses } from "#utils/joinClasses";
import IconButton from "./IconButton";
import Overlay from "./Overlay";
import ThemedText from "./ThemedText";

// Drawn in the host, which reaches the home bar even when a timer's bar keeps the screen above it.
function SheetBody({ children }) {
  return (
    <ScrollView {...usePageScrolling({ gap: 12 })} tabIndex={0} automaticallyAdjustKeyboardInsets={false}>
      {children}
    </ScrollView>
  );
}

/** A bottom sheet, open while mounted. It fits and scrolls its content; a `tall` one leaves scrolling to a list inside. */
export default function SheetModal({ title, tall, onClose, children }) {
  const { top } = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose}>
      <View className={joinClasses(!tall && "grow")} style={{ height: top + 24, pointerEvents: "none" }} />
      <View
        className={joinClasses("w-full self-center rounded-t-sheet bg-card", tall ? "flex-1" : "shrink")}
        style={{ maxWidth: PAGE_COLUMN.maxWidth }}
      >
        <View className="flex-row items-center gap-3 px-4 pb-2.5 pt-4">
          <ThemedText variant="title" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.4} className="flex-1">
            {title}
          </ThemedText>
          <IconButton icon="close" label="Close" className="bg-well" onPress={onClose} />
        </View>
        {tall ? children : <SheetBody>{children}</SheetBody>}
      </View>
    </Overlay>
  );
}
