import { useWindowDimensions } from "react-native";

// Below this width for the text size, a word no longer fits half a row.
const TWO_COLUMN_WIDTH = 280;

/** Whether two tiles or fields fit side by side. */
export function useTwoColumns() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= TWO_COLUMN_WIDTH;
}
