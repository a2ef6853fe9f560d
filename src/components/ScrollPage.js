import { ScrollView, useWindowDimensions } from "react-native";
import { usePageScrolling } from "../hooks/usePageScrolling";
import PageColumn from "./PageColumn";

// With less height than this for the text size, a pinned answer would leave no room for the inputs.
const PINNING_HEIGHT = 480;

/** A scrolling stack of cards. The `answer` stays pinned above them, where the keyboard cannot cover it. */
export default function ScrollPage({ answer, children, ...scrollView }) {
  const { height, fontScale } = useWindowDimensions();
  const pinned = Boolean(answer) && height / fontScale >= PINNING_HEIGHT;
  return (
    <>
      {pinned && <PageColumn className="pb-2.5 pt-0.5">{answer}</PageColumn>}
      <ScrollView {...usePageScrolling({ gap: 12 })} {...scrollView}>
        {!pinned && answer}
        {children}
      </ScrollView>
    </>
  );
}
