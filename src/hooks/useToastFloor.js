import { useIsFocused } from "@react-navigation/native";
import { useEffect, useId, useState } from "react";
import { useServices } from "./useServices";

/** The onLayout for controls at the foot of a screen, above its safe area, that no toast may cover. */
export function useToastFloor() {
  const id = useId();
  const { setFloor } = useServices().toasts.getState();
  const [height, setHeight] = useState(0);
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused || !height) return undefined;
    setFloor(id, height);
    return () => setFloor(id, 0);
  }, [setFloor, id, focused, height]);
  return (event) => setHeight(event.nativeEvent.layout.height);
}
