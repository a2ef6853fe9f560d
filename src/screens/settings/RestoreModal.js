import { View } from "react-native";
import Button from "#components/Button";
import Notice from "#components/Notice";
import SheetModal from "#components/SheetModal";
import ThemedText from "#components/ThemedText";
import { useSaved } from "#hooks/useSaved";
import { useServices } from "#hooks/useServices";
import { backupContents } from "#state/backup";
import { dayText } from "#utils/timeText";

/** Shows what a backup holds, and how much of it is new here, before any of it is added. */
export default function RestoreModal({ backup, onRestore, onClose }) {
  const { format } = useServices().saved;
  const state = useSaved((all) => all);
  const lines = backupContents(backup, format, state);
  return (
    <SheetModal title={backup.madeAt ? `Backup of ${dayText(backup.madeAt)}` : "Backup"} onClose={onClose}>
      <View>
        {lines.map(({ key, text, added }) => (
          <View
            key={key}
            accessible
            className="flex-row items-center justify-between gap-3 border-b border-track py-2.5"
          >
            <ThemedText variant="strong" className="flex-1">
              {text}
            </ThemedText>
            <ThemedText variant="label" className={added ? "text-accent" : "text-muted"}>
              {added ? `${added} new` : "Already here"}
            </ThemedText>
          </View>
        ))}
        {!lines.length && <ThemedText>It holds settings, and no records.</ThemedText>}
      </View>
      {backup.damaged && (
        <Notice tone="warning">
          Part of this file cannot be read. That part will be set aside, and the rest restored.
        </Notice>
      )}
      <ThemedText variant="caption">
        Restoring adds to what is here. Nothing on this phone is replaced, and settings that you have changed stay.
      </ThemedText>
      <Button title="Restore" onPress={onRestore} />
    </SheetModal>
  );
}
