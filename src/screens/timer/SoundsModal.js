import { View } from "react-native";
import ListRow from "#components/ListRow";
import SheetModal from "#components/SheetModal";
import ThemedText from "#components/ThemedText";
import { soundsOf } from "#photography/timer/words";
import { useTimerKit } from "./useTimer";

export default function SoundsModal({ plan, onClose }) {
  const kit = useTimerKit();
  return (
    <SheetModal title="The sounds" onClose={onClose}>
      <ThemedText className="text-muted">Tap one to hear it, and set the volume while it plays.</ThemedText>
      <View>
        {soundsOf(plan).map(({ sound, title, subtitle }) => (
          <ListRow
            key={sound}
            repeats
            title={title}
            subtitle={subtitle}
            icon="play"
            className="border-t border-track py-1.5"
            onPress={() => kit?.sound.play(sound)}
          />
        ))}
      </View>
    </SheetModal>
  );
}
