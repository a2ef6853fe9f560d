import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useLayoutEffect } from "react";
import PaletteScope from "#components/PaletteScope";
import { useResumedField } from "#hooks/useResumed";
import { useServices } from "#hooks/useServices";
import { PALETTES } from "#theme/tokens";

/** Dark in either appearance, or dim red. Sheets and toasts follow it, and dim red hides the white status bar. */
export default function TimerLook({ children }) {
  const { overlays } = useServices();
  const [dimRed] = useResumedField("timer", "dimRed");
  const palette = dimRed ? PALETTES.dimRed : PALETTES.dark;
  const focused = useIsFocused();
  useLayoutEffect(() => {
    if (!focused) return undefined;
    overlays.setState({ palette });
    return () => overlays.setState({ palette: null });
  }, [overlays, focused, palette]);
  return (
    <PaletteScope palette={palette}>
      {focused && <StatusBar style="light" hidden={dimRed} />}
      {children}
    </PaletteScope>
  );
}
