import { useSyncExternalStore } from "react";
import { Dimensions, Keyboard } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useToastFloor } from "#hooks/useToastFloor";
import PageColumn from "./PageColumn";

// With less than this above a keyboard, the bar would cover the field. public/index.html has a browser's rule.
const TYPING_ROOM = 440;

const isCramped = () =>
  Keyboard.isVisible() && Dimensions.get("window").height - Keyboard.metrics().height < TYPING_ROOM;

function watchKeyboard(onChange) {
  const subscriptions = ["keyboardDidShow", "keyboardDidHide"].map((event) => Keyboard.addListener(event, onChange));
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** A screen's next steps, under its page and within reach of a thumb. Give each Button the class `grow`. */
export default function ActionBar({ children }) {
  const { bottom } = useSafeAreaInsets();
  const keepToastsAbove = useToastFloor();
  const cramped = useSyncExternalStore(watchKeyboard, isCramped);
  return (
    <PageColumn
      className="flex-row flex-wrap gap-2.5 py-2.5"
      dataSet={{ actionBar: true }}
      style={cramped ? { display: "none" } : { marginBottom: bottom }}
      onLayout={keepToastsAbove}
    >
      {children}
    </PageColumn>
  );
}
