import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useToastFloor } from "#hooks/useToastFloor";
import PageColumn from "./PageColumn";

/** A screen's next steps, under its page and within reach of a thumb. Give each Button the class `grow`. */
export default function ActionBar({ children }) {
  const { bottom } = useSafeAreaInsets();
  const keepToastsAbove = useToastFloor();
  return (
    <PageColumn
      className="flex-row flex-wrap gap-2.5 py-2.5"
      style={{ marginBottom: bottom }}
      onLayout={keepToastsAbove}
    >
      {children}
    </PageColumn>
  );
}
