import { useEffect, useLayoutEffect, useRef, useState } from "react";
import { FlatList } from "react-native";
import Button from "#components/Button";
import EmptyState from "#components/EmptyState";
import PageColumn from "#components/PageColumn";
import SearchField from "#components/SearchField";
import Segments from "#components/Segments";
import SheetFormModal from "#components/sheets/SheetFormModal";
import ThemedText from "#components/ThemedText";
import { usePageScrolling } from "#hooks/usePageScrolling";
import { useSaved } from "#hooks/useSaved";
import { positionOf, useTopRowsFirst } from "#hooks/useTopRowsFirst";
import { groupsOf } from "#photography/sheets/notebook";
import { isWaiting } from "#photography/sheets/records";
import { createSheetSearch } from "#photography/sheets/sheetSearch";
import GroupHeading from "./GroupHeading";
import SheetRow from "./SheetRow";
import UnmarkedBatches from "./UnmarkedBatches";

const TABS = [
  {
    value: true,
    title: "To develop",
    empty: { title: "Nothing to develop", message: "Every sheet that you noted is developed." },
  },
  {
    value: false,
    title: "Developed",
    empty: { title: "Nothing developed yet", message: "Tap Develop on a group that waits." },
  },
];

const INDEXING_GAP_MS = 16;
// About as many as show above a phone's keyboard, under their heading.
const URGENT_ROWS = 4;

/** The index and the developed rows are made between frames, so that no opening, key or tap waits for them. */
function useSheetSearch(sheets) {
  const search = createSheetSearch(sheets);
  useEffect(() => {
    const timer = setInterval(() => {
      if (search.prepare()) return;
      clearInterval(timer);
      keptRowsOf(search.find(""), false);
    }, INDEXING_GAP_MS);
    return () => clearInterval(timer);
  }, [search]);
  return search;
}

function rowsOf(sheets, waiting) {
  const rows = [];
  for (const group of groupsOf(sheets.filter((sheet) => isWaiting(sheet) === waiting)))
    for (const sheet of group) rows.push({ sheet, group });
  return rows;
}

// Each tab's rows are kept for as long as the same sheets are found.
const MADE_ROWS = new WeakMap();

function keptRowsOf(sheets, waiting) {
  if (!MADE_ROWS.has(sheets)) MADE_ROWS.set(sheets, {});
  return (MADE_ROWS.get(sheets)[waiting] ??= rowsOf(sheets, waiting));
}

/** The `rows` that a search finds on this tab, and how many sheets it finds `elsewhere`. */
function useFound(search, query, waiting) {
  const sheets = search.find(query);
  const rows = keptRowsOf(sheets, waiting);
  return { rows: useTopRowsFirst(rows, URGENT_ROWS), elsewhere: sheets.length - rows.length };
}

export default function Notebook() {
  const sheets = useSaved((state) => state.sheets);
  const scrolling = usePageScrolling({ paddingBottom: 4 });
  const [waiting, setWaiting] = useState(true);
  const [query, setQuery] = useState("");
  const [typing, setTyping] = useState(false);
  const [editing, setEditing] = useState(null);
  const [count, setCount] = useState(sheets.length);
  const list = useRef(null);
  const search = useSheetSearch(sheets);
  const { rows, elsewhere } = useFound(search, query, waiting);
  useLayoutEffect(() => list.current.scrollToOffset({ offset: 0, animated: false }), [query, waiting]);

  // A sheet that has just been noted must not be hidden by the tab or the search.
  if (count !== sheets.length) {
    setCount(sheets.length);
    if (count < sheets.length) {
      setWaiting(true);
      setQuery("");
    }
  }

  const searching = query.trim() !== "";
  const [tab, otherTab] = waiting ? TABS : [TABS[1], TABS[0]];

  return (
    <>
      <PageColumn className="gap-2 pb-2.5">
        <Segments tabs label="View" options={TABS} value={waiting} onChange={setWaiting} />
        <SearchField
          value={query}
          placeholder="Holder, note, film, lens…"
          className="mx-0 mb-0 bg-card"
          onChangeText={setQuery}
          onFocus={() => setTyping(true)}
          onBlur={() => setTyping(false)}
        />
      </PageColumn>
      <FlatList
        strictMode
        {...scrolling}
        ref={list}
        data={rows}
        keyExtractor={positionOf}
        initialNumToRender={9}
        windowSize={typing ? 1.5 : 3}
        renderItem={({ item: { sheet, group } }) => (
          <>
            {sheet === group[0] && <GroupHeading sheets={group} />}
            <SheetRow sheet={sheet} last={sheet === group.at(-1)} onEdit={setEditing} />
          </>
        )}
        ListHeaderComponent={
          <>
            {waiting && <UnmarkedBatches />}
            {searching && elsewhere > 0 && (
              <Button
                variant="tinted"
                title={`${elsewhere} ${rows.length ? "more " : ""}in ${otherTab.title}`}
                className="mb-3"
                onPress={() => setWaiting(!waiting)}
              />
            )}
          </>
        }
        ListEmptyComponent={
          searching ? (
            <ThemedText className="py-6 text-center text-muted">
              {elsewhere ? "Nothing matches here." : "Nothing matches. Try fewer words."}
            </ThemedText>
          ) : (
            <EmptyState icon="sheets" tone="teal" {...tab.empty} />
          )
        }
      />
      {editing && <SheetFormModal sheet={editing} onClose={() => setEditing(null)} />}
    </>
  );
}
