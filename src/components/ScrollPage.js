import { ScrollView } from "react-native";
import { usePageScrolling } from "#hooks/usePageScrolling";
import PinnedAnswer from "./PinnedAnswer";

/** A scrolling stack of cards, under an optional `answer`. */
export default function ScrollPage({ answer, children, ...scrollView }) {
  return (
    <>
      <PinnedAnswer>{answer}</PinnedAnswer>
      <ScrollView {...usePageScrolling({ gap: 12 })} {...scrollView}>
        <PinnedAnswer inline>{answer}</PinnedAnswer>
        {children}
      </ScrollView>
    </>
  );
}
