import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from "react-native";
import { useReducedMotion } from "#hooks/useReducedMotion";
import { useServices, useSlice } from "#hooks/useServices";
import FaultBoundary from "./FaultBoundary";
import PaletteScope from "./PaletteScope";
import TapShield from "./TapShield";
import ToastStack from "./ToastStack";

/**
 * Every sheet and dialog shares this one native modal, because iOS cannot present a second while the first is open or
 * closing. Toasts move into it, so that they stay on top.
 */
export default function OverlayHost() {
  const { overlays, taps } = useServices();
  const layers = useSlice(overlays, (state) => state.layers);
  const palette = useSlice(overlays, (state) => state.palette);
  const reducedMotion = useReducedMotion();
  const top = layers.at(-1);
  if (!top) return <TapShield />;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={top.label}
      animationType={reducedMotion ? "none" : "fade"}
      onRequestClose={top.onClose}
    >
      <PaletteScope palette={palette}>
        {layers.map((layer) => (
          <View key={layer.id} aria-hidden={layer !== top} inert={layer !== top} style={StyleSheet.absoluteFill}>
            <Pressable
              aria-hidden
              tabIndex={-1}
              className="absolute inset-0 bg-black/50"
              onPress={(event) => taps.getState().admits(event) && layer.onClose()}
            />
            <KeyboardAvoidingView behavior="padding" style={styles.passThrough}>
              <FaultBoundary onFault={layer.onFault}>{layer.children}</FaultBoundary>
            </KeyboardAvoidingView>
          </View>
        ))}
      </PaletteScope>
      <ToastStack overLayers />
      <TapShield />
    </Modal>
  );
}

const styles = StyleSheet.create({ passThrough: { flex: 1, pointerEvents: "box-none" } });
