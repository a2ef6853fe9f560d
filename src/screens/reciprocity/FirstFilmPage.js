import { useDeferredValue, useState } from "react";
import { View } from "react-native";
import Button from "#components/Button";
import Card from "#components/Card";
import Chip from "#components/Chip";
import EmptyState from "#components/EmptyState";
import ScrollPage from "#components/ScrollPage";
import SearchField from "#components/SearchField";
import ThemedText from "#components/ThemedText";
import { filmKeywords } from "#photography/exposure/filmChoice";
import { FILMS } from "#photography/exposure/films";
import { createSearch } from "#utils/search";
import { spelledTime } from "#utils/timeText";
import FilmProfileModal from "./FilmProfileModal";
import { useAddFilm } from "./useAddFilm";

const MAKERS = [...new Set(FILMS.map(({ maker }) => maker))];
// Each film once. A search finds any second figure for it too.
const STOCKS = FILMS.filter(({ basis }) => basis !== "test");
const USUAL_IDS = [
  "hp5-plus",
  "fp4-plus",
  "delta-100",
  "tri-x-400",
  "tri-x-320",
  "t-max-100",
  "t-max-400",
  "portra-160",
  "portra-400",
  "fomapan-100-classic",
  "acros-ii",
  "velvia-50",
];
const USUAL = STOCKS.filter(({ id }) => USUAL_IDS.includes(id));
const search = createSearch(FILMS, filmKeywords);

const shelvesOf = (films) =>
  MAKERS.map((maker) => [maker, films.filter((film) => film.maker === maker)]).filter(([, own]) => own.length);

function FilmChip({ film, onPick }) {
  return <Chip role="button" title={film.name} className="min-w-24 max-w-full px-2.5" onPress={() => onPick(film)} />;
}

function Shelves({ films, onPick }) {
  const shelves = shelvesOf(films);
  if (!shelves.length)
    return <ThemedText className="py-2 text-center text-muted">Nothing matches. Try fewer words.</ThemedText>;
  return shelves.map(([maker, films]) => (
    <View key={maker} className="gap-1.5">
      <ThemedText variant="caption" role="heading" aria-level={3}>
        {maker}
      </ThemedText>
      <View className="flex-row flex-wrap gap-1.5">
        {films.map((film) => (
          <FilmChip key={film.id} film={film} onPick={onPick} />
        ))}
      </View>
    </View>
  ));
}

/** Asks for the first profile. `waitingS` is a time that is ready to be corrected. */
export default function FirstFilmPage({ notice, waitingS, onAdded }) {
  const add = useAddFilm(onAdded);
  const [entering, setEntering] = useState(false);
  const [typed, setTyped] = useState("");
  const [all, setAll] = useState(false);
  const query = useDeferredValue(typed.trim());
  const ownButton = (
    <Button variant="tinted" icon="create-outline" title="Enter my own" onPress={() => setEntering(true)} />
  );
  return (
    <ScrollPage>
      {notice}
      {/* A search takes the top of the page, where the keyboard cannot cover what it finds. */}
      {!query && (
        <EmptyState
          of="filmProfiles"
          icon="reciprocity"
          tone="red"
          title="Create a film profile"
          message={`Each film slows in its own way. Tap yours below to correct ${waitingS ? `your ${spelledTime(waitingS)}` : "long exposures"}.`}
        >
          {ownButton}
        </EmptyState>
      )}
      <Card title="Start from published figures">
        <View className="-mx-4 -mb-1">
          <SearchField value={typed} placeholder={`Search ${STOCKS.length} films`} onChangeText={setTyped} />
        </View>
        <Shelves films={query ? search(query) : all ? STOCKS : USUAL} onPick={add} />
        {query
          ? ownButton
          : !all && <Button variant="quiet" title={`All ${STOCKS.length} films`} onPress={() => setAll(true)} />}
      </Card>
      {entering && <FilmProfileModal onAdded={onAdded} onClose={() => setEntering(false)} />}
    </ScrollPage>
  );
}
