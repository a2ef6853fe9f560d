import { ScrollView, View } from "react-native";
import Button from "./Button";
import GlyphIcon from "./GlyphIcon";
import IconWell from "./IconWell";
import Overlay from "./Overlay";
import ThemedText from "./ThemedText";

/** A question, open while mounted. `children` are the buttons that answer it. */
export default function DialogModal({
  title,
  message,
  icon = "help",
  tone = "accent",
  cancelTitle = "Cancel",
  onClose,
  children,
}) {
  return (
    <Overlay label={title} onClose={onClose}>
      <View className="m-auto max-h-[85%] w-[88%] max-w-[340px] rounded-card border border-thumb bg-card">
        <ScrollView keyboardShouldPersistTaps="handled" className="grow-0" contentContainerClassName="gap-2.5 p-5">
          <View className="items-center gap-2 pb-2">
            <IconWell round tone={tone} size={56}>
              <GlyphIcon name={icon} tone={tone} size={26} />
            </IconWell>
            <ThemedText variant="title" role="heading" className="w-full text-center">
              {title}
            </ThemedText>
            <ThemedText className="w-full text-center text-muted">{message}</ThemedText>
          </View>
          {children}
          <Button variant="quiet" title={cancelTitle} onPress={onClose} />
        </ScrollView>
      </View>
    </Overlay>
  );
}
