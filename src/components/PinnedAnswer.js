import { useWindowDimensions } from "react-native";
import PageColumn from "./PageColumn";

// With less height than this for the text size, a pinned answer would leave no room for the inputs.
const PINNING_HEIGHT = 480;

/**
 * An answer stays above the scrolling inputs, where the keyboard cannot cover it, unless large text leaves no
 * room. A page has two of these, one above and one `inline`, and one of them shows.
 */
export default function PinnedAnswer({ inline, children }) {
  const { height, fontScale } = useWindowDimensions();
  // A keyboard can shrink the window too, and that is when the answer must stay.
  const pinned = fontScale <= 1.15 || height / fontScale >= PINNING_HEIGHT;
  if (inline) return pinned ? null : children;
  return pinned && children ? <PageColumn className="pb-2.5 pt-0.5">{children}</PageColumn> : null;
}
