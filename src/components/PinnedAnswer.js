import { useWindowDimensions } from "react-native";
import PageColumn from "./PageColumn";

// With less height than this for the text size, a pinned answer would leave no room for the inputs.
const PINNING_HEIGHT = 480;

/**
 * An answer stays above the scrolling inputs, where the keyboard cannot cover it, unless there is no room. A page has
 * two of these, one above and one `inline`, and one of them shows.
 */
export default function PinnedAnswer({ inline, children }) {
  const { height, fontScale } = useWindowDimensions();
  const pinned = height / fontScale >= PINNING_HEIGHT;
  if (inline) return pinned ? null : children;
  return pinned && children ? <PageColumn className="pb-2.5 pt-0.5">{children}</PageColumn> : null;
}
