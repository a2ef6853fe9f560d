import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { View } from "react-native";
import GlyphIcon from "#components/GlyphIcon";
import ThemedText from "#components/ThemedText";
import Touchable from "#components/Touchable";
import { useAnnouncement } from "#hooks/useAnnouncement";
import { useCaptureQueue, useCaptureStatus } from "#hooks/useCaptureQueue";
import { useInForeground } from "#hooks/useInForeground";
import { useSetting } from "#hooks/useSaved";
import { countText } from "#utils/numbers";
import { uprightStyle } from "./UprightLayer";

const TICK_MS = 1500;

/** How many photos the burst that has just ended saved, for a moment; otherwise 0. */
function useJustSaved({ status }) {
  const [count, setCount] = useState(0);
  useEffect(() => status.subscribe(({ pending, saved }) => setCount(pending ? 0 : saved)), [status]);
  useEffect(() => {
    const timer = count ? setTimeout(() => setCount(0), TICK_MS) : undefined;
    return () => clearTimeout(timer);
  }, [count]);
  return count;
}

/** Has a place ready before the first press. */
function useEarlyFix({ locator }, geotag, ready) {
  // Any sooner, and an iPhone's question would hold up the first frame until the camera gave up on it.
  const [started, setStarted] = useState(false);
  if (ready && !started) setStarted(true);
  const open = useIsFocused() && geotag && started;
  const inForeground = useInForeground();
  // Apart, because Android counts the question as the background, and coming back must not ask it again.
  useEffect(() => {
    if (open) locator.ask();
  }, [locator, open]);
  useEffect(() => (open && inForeground ? locator.follow() : undefined), [locator, open, inForeground]);
}

/** Queues a photo of what `viewNow()` describes (see captureQueue.js), and counts those still pending. */
export default function Shutter({ camera, viewNow }) {
  const queue = useCaptureQueue();
  const pending = useCaptureStatus((status) => status.pending);
  const justSaved = useJustSaved(queue);
  const [geotag] = useSetting("geotag");
  useEarlyFix(queue, geotag, camera.ready);
  useAnnouncement(justSaved ? `${countText(justSaved, "photo")} saved` : null);

  return (
    <Touchable
      repeats
      label="Shutter"
      accessibilityHint={pending ? `Saving ${countText(pending, "photo")}` : undefined}
      haptic="medium"
      disabled={!camera.ready}
      className="h-20 w-20 rounded-full border-[5px] border-white p-1"
      onPress={() => queue.press({ aspect: camera.aspect, ...viewNow() }, geotag)}
    >
      <View className="flex-1 items-center justify-center rounded-full bg-white" style={uprightStyle(camera.turns)}>
        {pending > 0 && (
          <ThemedText tabular testID="pending-count" variant="title" maxFontSizeMultiplier={1.3} className="text-black">
            {pending}
          </ThemedText>
        )}
        {!pending && justSaved > 0 && <GlyphIcon name="checkmark" tone="on-accent" size={28} />}
      </View>
    </Touchable>
  );
}
