import { useState } from "react";
import Button from "#components/Button";
import CustomFormatModal from "#components/CustomFormatModal";
import IconButton from "#components/IconButton";
import ListRow from "#components/ListRow";
import { useSaved } from "#hooks/useSaved";
import { areaText } from "#photography/gear/words";
import DeleteFormatModal from "./DeleteFormatModal";

export default function CustomFormats() {
  const customFormats = useSaved((state) => state.customFormats);
  const [form, setForm] = useState(null);
  const [doomed, setDoomed] = useState(null);
  return (
    <>
      {customFormats.map((format) => (
        <ListRow key={format.id} title={format.name} subtitle={areaText(format)}>
          <IconButton
            icon="create-outline"
            tone="accent"
            label={`Edit ${format.name}`}
            onPress={() => setForm({ format })}
          />
          <IconButton
            icon="trash-outline"
            tone="error"
            label={`Delete ${format.name}`}
            onPress={() => setDoomed(format)}
          />
        </ListRow>
      ))}
      <Button variant="tinted" icon="add" title="Add a custom format" onPress={() => setForm({})} />
      {form && <CustomFormatModal format={form.format} onClose={() => setForm(null)} />}
      {doomed && <DeleteFormatModal format={doomed} onClose={() => setDoomed(null)} />}
    </>
  );
}
