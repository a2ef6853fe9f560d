import { useEffect, useState } from "react";
import { View } from "react-native";
import Button from "#components/Button";
import Card from "#components/Card";
import Notice from "#components/Notice";
import ThemedText from "#components/ThemedText";
import { useNotify, useServices } from "#hooks/useServices";
import { makeBackup, readBackup, readSetAside, restoreBackup } from "#state/backup";
import { countText } from "#utils/numbers";
import { dayStamp } from "#utils/timeText";
import RestoreModal from "./RestoreModal";

const UNWRITTEN = "Not all of the backup could be saved. Keep the file, free some space, and restore it again.";

async function backUp({ saved, devices }) {
  const { text, error } = await makeBackup(saved, devices);
  const name = `swingback-backup-${dayStamp(devices.clock.now())}.json`;
  if (text) await devices.files.share({ name, mimeType: "application/json", text });
  return { error };
}

async function openBackup({ saved, devices }) {
  const picked = await devices.files.pick();
  return picked ? readBackup(picked, saved.format) : {};
}

export default function BackupCard() {
  const services = useServices();
  const notify = useNotify();
  const [outcome, setOutcome] = useState({});
  const [setAsideCount, countSetAside] = useState(0);
  const { storage } = services.devices;
  const { error, backup } = outcome;

  useEffect(() => {
    readSetAside(storage).then(
      (texts) => countSetAside(Object.keys(texts).length),
      () => {},
    );
  }, [storage, outcome]);

  const run = (task, failure) => task(services).then(setOutcome, () => setOutcome({ error: failure }));

  async function restore({ saved, devices }) {
    setOutcome({});
    const { error: refusal, written } = await restoreBackup(backup, saved, devices);
    if (written) notify("Backup restored");
    return { error: refusal ?? (!written && UNWRITTEN) };
  }

  return (
    <Card title="Your data">
      <ThemedText variant="caption" className="-mt-1">
        One file holds all that you have saved. Keep it safe, or take it to a new phone.
      </ThemedText>
      {error ? <Notice tone="error">{error}</Notice> : null}
      {setAsideCount > 0 && (
        <Notice tone="warning" title={`${countText(setAsideCount, "piece")} of data set aside`}>
          Swingback could not use it, so it kept the text. The backup file carries it.
        </Notice>
      )}
      <View className="flex-row flex-wrap gap-3">
        <Button
          variant="tinted"
          icon="share-outline"
          title="Back up"
          className="grow"
          onPress={() => run(backUp, "The backup file could not be made. Free some space, and try again.")}
        />
        <Button
          variant="tinted"
          icon="download-outline"
          title="Restore"
          className="grow"
          onPress={() => run(openBackup, "That file could not be opened.")}
        />
      </View>
      {backup && (
        <RestoreModal backup={backup} onRestore={() => run(restore, UNWRITTEN)} onClose={() => setOutcome({})} />
      )}
    </Card>
  );
}
