import { useId, useLayoutEffect, useState } from "react";
import { useServices } from "#hooks/useServices";

/**
 * Shows its children in the OverlayHost while it is mounted. `onClose` answers Android's back button and Escape.
 * New props reach the children one commit late, so an input's text must be state inside them, or its caret jumps.
 */
export default function Overlay({ label, onClose, children }) {
  const id = useId();
  const { present, withdraw } = useServices().overlays.getState();
  const [fault, onFault] = useState(null);
  useLayoutEffect(() => {
    present({ id, label, onClose, onFault, children });
  }, [present, id, label, onClose, children]);
  useLayoutEffect(() => () => withdraw(id), [id, withdraw]);
  // The host lies outside every screen, so a fault there is handed to the screen that opened the layer.
  if (fault) throw fault;
  return null;
}
