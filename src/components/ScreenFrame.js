import { useNavigation } from "@react-navigation/native";
import { KeyboardAvoidingView, Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import IconButton from "./IconButton";
import PageColumn from "./PageColumn";
import ThemedText from "./ThemedText";

// A longer title is a name of the user's, and is shown small and whole.
const LONG_TITLE = 24;

/** The page under every tool: safe areas, a way back, a title, and an optional `action` opposite. */
export default function ScreenFrame({ title, action, children }) {
  const navigation = useNavigation();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View role="main" className="flex-1 bg-page" style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
      <PageColumn className="flex-row items-center gap-3 py-2.5">
        <IconButton icon="chevron-back" label="Back" className="bg-card" onPress={navigation.goBack} />
        <ThemedText
          variant="title"
          role="heading"
          maxFontSizeMultiplier={1.4}
          className={title.length > LONG_TITLE ? "flex-1 text-sm" : "flex-1"}
        >
          {title}
        </ThemedText>
        {action}
      </PageColumn>
      {/* Edge-to-edge Android does not resize for the keyboard. On iOS the scroll view makes room itself. */}
      <KeyboardAvoidingView enabled={Platform.OS === "android"} behavior="padding" style={{ flex: 1 }}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
