import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useShooting } from "./useCaptureQueue";

/** Holds back every way off the screen while presses still need its camera. Returns leave(go), for going onward. */
export function useLeaveAfterPhotos() {
  const navigation = useNavigation();
  const shooting = useShooting();
  const heldBack = useRef(null);

  function leave(go) {
    if (shooting) heldBack.current = go;
    else go();
  }

  usePreventRemove(shooting, ({ data }) => leave(() => navigation.dispatch(data.action)));
  useEffect(() => {
    if (shooting) return;
    heldBack.current?.();
    heldBack.current = null;
  }, [shooting]);
  return leave;
}
