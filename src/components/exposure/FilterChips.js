import { useState } from "react";
import { View } from "react-native";
import Chip from "#components/Chip";
import { useSaved } from "#hooks/useSaved";
import { withFilterSwitched } from "#photography/exposure/changes";
import { filtersAtHand } from "#photography/exposure/filters";
import FiltersModal from "./FiltersModal";

function FilterChip({ id, name, chosen, onSwitch }) {
  return <Chip role="checkbox" title={name} chosen={chosen} className="max-w-full px-1" onPress={() => onSwitch(id)} />;
}

/** Puts filters on the lens and takes them off. Any number can be on. */
export default function FilterChips({ filterIds, onEdit }) {
  const ownFilters = useSaved((state) => state.filters);
  const [browsing, setBrowsing] = useState(false);
  const switchFilter = (id) => onEdit((exposure) => withFilterSwitched(exposure, id));
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {filtersAtHand(filterIds, ownFilters).map(({ id, name }) => (
        <FilterChip key={id} id={id} name={name} chosen={filterIds.includes(id)} onSwitch={switchFilter} />
      ))}
      <Chip
        role="button"
        title="Other"
        accessibilityHint="Lists more filters, and your own"
        className="px-1"
        onPress={() => setBrowsing(true)}
      />
      {browsing && <FiltersModal filterIds={filterIds} onSwitch={switchFilter} onClose={() => setBrowsing(false)} />}
    </View>
  );
}
