import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";
import Button from "#components/Button";
import ConfirmModal from "#components/ConfirmModal";
import FormModal from "#components/FormModal";
import { useApply, useSaved } from "#hooks/useSaved";
import { removeLensSet } from "#photography/gear/lensChanges";
import { lensCountText } from "#photography/gear/words";
import { editRecord } from "#utils/changes";
import { nameField } from "#utils/names";

export default function SetButtons({ set }) {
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
    <>
      <View className="flex-row flex-wrap gap-2.5">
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
    </>
  );
}
