import { useWindowDimensions } from "react-native";
import { PAGE_COLUMN } from "#theme/tokens";

/** The room inside a card on a page, known before layout so that the first frame is already right. */
export const useCardWidth = () =>
  Math.min(useWindowDimensions().width, PAGE_COLUMN.maxWidth) - 4 * PAGE_COLUMN.paddingHorizontal;
