import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";
import Button from "#components/Button";
import Card from "#components/Card";
import ConfirmModal from "#components/ConfirmModal";
import FormModal from "#components/FormModal";
import GateRow from "#components/GateRow";
import { useApply, useSaved } from "#hooks/useSaved";
import { choiceOf } from "#photography/gear/gates";
import { removeLensSet } from "#photography/gear/lensChanges";
import { lensCountText } from "#photography/gear/words";
import { editRecord } from "#utils/changes";
import { nameField } from "#utils/names";

/** The set's own format, name and deletion. */
export default function SetCard({ set }) {
  const navigation = useNavigation();
  const apply = useApply();
  const lensSets = useSaved((state) => state.lensSets);
  const [task, setTask] = useState(null);
  const endTask = () => setTask(null);
  const edit = (fields) => apply(editRecord("lensSets", set.id, fields));

  function remove() {
    navigation.goBack();
    apply(removeLensSet(set.id));
  }

  return (
    <Card className="pt-3">
      <GateRow gate={set.gate} onPick={(gate) => edit(choiceOf(gate))} />
      <View className="flex-row flex-wrap gap-3">
        <Button variant="quiet" title="Rename" className="min-h-11 grow" onPress={() => setTask("rename")} />
        <Button variant="danger" title="Delete set" className="min-h-11 grow" onPress={() => setTask("delete")} />
      </View>
      {task === "rename" && (
        <FormModal
          title="Rename set"
          fields={[nameField("set", lensSets, { record: set })]}
          onSubmit={edit}
          onClose={endTask}
        />
      )}
      {task === "delete" && (
        <ConfirmModal
          title="Delete this set?"
          message={`“${set.name}”${set.lenses.length ? ` and its ${lensCountText(set.lenses.length)}` : ""} will be deleted for good.`}
          onConfirm={remove}
          onClose={endTask}
        />
      )}
    </Card>
  );
}
