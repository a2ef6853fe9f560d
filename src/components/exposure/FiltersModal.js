import { useState } from "react";
import { FlatList } from "react-native";
import Button from "#components/Button";
import DeleteRecordButton from "#components/DeleteRecordButton";
import FormModal from "#components/FormModal";
import IconButton from "#components/IconButton";
import ListRow from "#components/ListRow";
import SheetModal from "#components/SheetModal";
import SectionHeading from "#components/SectionHeading";
import { usePageScrolling } from "#hooks/usePageScrolling";
import { useApply, useSaved } from "#hooks/useSaved";
import { removeFilter } from "#photography/exposure/changes";
import { FILTERS, readFilter } from "#photography/exposure/filters";
import { factorText, stopsText } from "#photography/exposure/words";
import { addRecords, editRecord, newId } from "#utils/changes";
import { nameField } from "#utils/names";
import { plainNumberText } from "#utils/numbers";

function OwnFilterModal({ filter, ownFilters, onAdded, onClose }) {
  const apply = useApply();
  const strength = {
    name: "factor",
    label: "Strength",
    keypad: "symbols",
    read: (text) => readFilter(text, "factor"),
    initial: filter && `${plainNumberText(filter.factor)}x`,
    hint: "As on its rim or its box: 4x, 2 stops or ND 0.6.",
  };

  function add(typed) {
    const id = newId();
    apply(addRecords("filters", { id, ...typed }));
    onAdded(id);
  }

  function remove() {
    onClose();
    apply(removeFilter(filter.id));
  }

  return (
    <FormModal
      title={filter ? "Edit filter" : "New filter"}
      fields={[nameField("filter", ownFilters, { record: filter }), strength]}
      footer={filter && <DeleteRecordButton kind="filter" name={filter.name} onDelete={remove} />}
      onSubmit={filter ? (typed) => apply(editRecord("filters", filter.id, typed)) : add}
      onClose={onClose}
    />
  );
}

function FilterRow({ filter, heading, chosen, onPick, onChange }) {
  return (
    <>
      <SectionHeading title={heading} />
      <ListRow
        role="checkbox"
        aria-checked={chosen}
        title={filter.name}
        subtitle={`×${factorText(filter.factor)} · ${stopsText(Math.log2(filter.factor))}`}
        icon={chosen ? "checkmark-circle" : null}
        haptic="light"
        className="border-b border-track py-1.5"
        onPress={() => onPick(filter.id)}
      >
        {onChange && (
          <IconButton
            icon="create-outline"
            tone="accent"
            label={`Edit ${filter.name}`}
            onPress={() => onChange({ filter })}
          />
        )}
      </ListRow>
    </>
  );
}

/** Every filter, the user's own first. A tap puts one on or takes it off, and closes the sheet. */
export default function FiltersModal({ filterIds, onSwitch, onClose }) {
  const ownFilters = useSaved((state) => state.filters);
  const scrolling = usePageScrolling();
  const [form, setForm] = useState(null);

  function pick(id) {
    onClose();
    onSwitch(id);
  }

  return (
    <>
      <SheetModal tall title="Filters" onClose={onClose}>
        <FlatList
          {...scrolling}
          data={[...ownFilters, ...FILTERS]}
          initialNumToRender={13}
          windowSize={3}
          ListHeaderComponent={<Button variant="tinted" icon="add" title="Add my own" onPress={() => setForm({})} />}
          renderItem={({ item, index }) => (
            <FilterRow
              filter={item}
              heading={index === ownFilters.length ? "Starting points, in daylight" : !index && "Your filters"}
              chosen={filterIds.includes(item.id)}
              onPick={pick}
              onChange={index < ownFilters.length ? setForm : undefined}
            />
          )}
        />
      </SheetModal>
      {form && (
        <OwnFilterModal filter={form.filter} ownFilters={ownFilters} onAdded={pick} onClose={() => setForm(null)} />
      )}
    </>
  );
}
