import { useLayoutEffect, useRef, useState } from "react";
import { FlatList, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePageScrolling } from "#hooks/usePageScrolling";
import { positionOf, useTopRowsFirst } from "#hooks/useTopRowsFirst";
import { createSearch } from "#utils/search";
import GateIcon from "./GateIcon";
import ListRow from "./ListRow";
import SearchField from "./SearchField";
import SectionHeading from "./SectionHeading";
import SheetModal from "./SheetModal";
import ThemedText from "./ThemedText";

const NONE = [];

function PickerRow({ option, heading, chosen, tickable, onPick }) {
  const { title, subtitle, badges, value, detail } = option;
  return (
    <>
      <SectionHeading title={heading} />
      <ListRow
        {...{ title, subtitle, badges, value, detail }}
        leading={option.gate && <GateIcon gate={option.gate} />}
        icon={chosen ? "checkmark-circle" : tickable ? "ellipse-outline" : null}
        {...(tickable ? { role: "checkbox", "aria-checked": chosen } : { accessibilityState: { selected: chosen } })}
        haptic="light"
        className="border-b border-track py-1.5"
        onPress={() => onPick(option)}
      />
    </>
  );
}

const searchedText = ({ title, subtitle = "", keywords, aliases = [] }) => [
  keywords ?? `${title} ${subtitle}`,
  ...aliases,
];

// About as many rows as show above a phone's keyboard.
const URGENT_ROWS = 5;

const listed = (first, recent, options) => [
  ...first,
  ...recent.map((option) => ({ ...option, section: "Recent" })),
  ...options,
];

const withHeadings = (options) =>
  options.map((option, index) => ({
    option,
    heading: option.section !== options[index - 1]?.section && option.section,
  }));

function OptionList({
  options,
  search,
  first,
  recent = NONE,
  chosenId,
  tickedIds,
  asTyped,
  placeholder,
  header,
  footer,
  action,
  onPick,
}) {
  const { bottom } = useSafeAreaInsets();
  const scrolling = usePageScrolling(action && { paddingBottom: 12 });
  const [query, setQuery] = useState("");
  const [typing, setTyping] = useState(false);
  const list = useRef(null);
  const found = query.trim() ? search(query).concat(asTyped?.(query) ?? []) : listed(first, recent, options);
  const shown = useTopRowsFirst(withHeadings(found), URGENT_ROWS);
  useLayoutEffect(() => {
    if (query) list.current.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <>
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={placeholder}
        onFocus={() => setTyping(true)}
        onBlur={() => setTyping(false)}
      />
      <FlatList
        strictMode
        {...scrolling}
        ref={list}
        automaticallyAdjustKeyboardInsets={false}
        data={shown}
        keyExtractor={positionOf}
        initialNumToRender={12}
        // A key press redraws every row that is mounted.
        windowSize={typing ? 1.5 : 3}
        renderItem={({ item: { option, heading } }) => (
          <PickerRow
            option={option}
            heading={heading}
            chosen={tickedIds ? tickedIds.includes(option.id) : option.id === chosenId}
            tickable={Boolean(tickedIds)}
            onPick={onPick}
          />
        )}
        ListHeaderComponent={header ? <View className="gap-3 pt-2">{header}</View> : null}
        ListEmptyComponent={
          query ? (
            <ThemedText className="py-8 text-center text-muted">Nothing matches. Try fewer words.</ThemedText>
          ) : null
        }
        ListFooterComponent={footer ? <View className="gap-3 pt-4">{footer}</View> : null}
      />
      {action ? (
        <View className="border-t border-track px-4 pt-2.5" style={{ paddingBottom: (typing ? 0 : bottom) + 10 }}>
          {action}
        </View>
      ) : null}
    </>
  );
}

/**
 * A searchable sheet, open while mounted, that closes on a choice. An option is { id, title }, with any of subtitle,
 * badges, value, detail, section, keywords (searched in place of its title and subtitle) and aliases. Above `options`
 * come the `header`, the `first` options, and those that are `recent`. With `tickedIds` it takes several choices and
 * stays open, over the `action` that finishes. `asTyped(query)` may give an option to follow what a search finds.
 */
export default function PickerModal({ title, first = NONE, options, onPick, onClose, ...list }) {
  const staysOpen = Boolean(list.tickedIds);
  const pick = (option) => {
    if (!staysOpen) onClose();
    onPick(option);
  };
  return (
    <SheetModal tall title={title} onClose={onClose}>
      <OptionList
        {...list}
        first={first}
        options={options}
        search={createSearch([...first, ...options], searchedText)}
        onPick={pick}
      />
    </SheetModal>
  );
}
