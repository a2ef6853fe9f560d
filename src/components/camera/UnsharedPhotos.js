import { useState } from "react";
import { View } from "react-native";
import { nextShare } from "#capture/shareTray";
import ConfirmModal from "#components/ConfirmModal";
import GlyphIcon from "#components/GlyphIcon";
import IconButton from "#components/IconButton";
import ThemedText from "#components/ThemedText";
import Touchable from "#components/Touchable";
import { useCaptureQueue } from "#hooks/useCaptureQueue";
import { useSlice } from "#hooks/useServices";
import { countText } from "#utils/numbers";

/** In a phone's browser, the tap that hands the finished photos to the share sheet. */
export default function UnsharedPhotos() {
  const { tray } = useCaptureQueue();
  const photos = useSlice(tray.status, (status) => status.photos);
  const [discarding, setDiscarding] = useState(false);
  if (!photos.length) return null;

  const all = countText(photos.length, "photo");
  const next = nextShare(photos).length;
  const title = next < photos.length ? `Save ${next} of ${all}` : `Save ${all}`;

  function discard() {
    setDiscarding(false);
    tray.discard();
  }

  return (
    <View className="flex-row gap-2">
      <Touchable
        label={title}
        className="flex-1 flex-row items-center justify-center gap-2 rounded-field bg-white px-3"
        onPress={tray.share}
      >
        <GlyphIcon name="share-outline" colour="black" />
        <ThemedText tabular maxFontSizeMultiplier={1.15} className="text-sm font-bold text-black">
          {title}
        </ThemedText>
      </Touchable>
      <IconButton
        icon="trash-outline"
        label={`Discard ${all}`}
        className="bg-night-card"
        onPress={() => setDiscarding(true)}
      />
      {discarding && (
        <ConfirmModal
          title={`Discard ${all}?`}
          message={`${photos.length === 1 ? "It is" : "They are"} not in your gallery yet.`}
          confirmTitle="Discard"
          onConfirm={discard}
          onClose={() => setDiscarding(false)}
        />
      )}
    </View>
  );
}
