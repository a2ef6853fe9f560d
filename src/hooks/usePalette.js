import { createContext, useContext } from "react";
import { PALETTES } from "#theme/tokens";

export const PaletteContext = createContext(PALETTES.light);

/** The current colours as values, for drawings and icons, which take no classes. */
export const usePalette = () => useContext(PaletteContext);
