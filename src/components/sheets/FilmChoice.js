import { useState } from "react";
import { View } from "react-native";
import ListRow from "#components/ListRow";
import PickerModal from "#components/PickerModal";
import { useSaved } from "#hooks/useSaved";
import { useTwoColumns } from "#hooks/useTwoColumns";
import { filmKeywords } from "#photography/exposure/filmChoice";
import { FILMS } from "#photography/exposure/films";
import { filmKey } from "#photography/sheets/notebook";
import { ROLL_SIZES, sheetSizes } from "#photography/sheets/sizes";
import { KIND_TITLES, kindOf, sizeText } from "#photography/sheets/words";
import { readName } from "#utils/names";

/** The user's profiles, the other films that they have noted, and then the published ones, each name once. */
function filmOptions(profiles, sheets) {
  const noted = [...new Set(sheets.map(({ film }) => film))]
    .filter(Boolean)
    .map((name) => FILMS.find((film) => film.name === name) ?? { name });
  const own = [...profiles, ...noted];
  const options = new Map();
  [...own, ...FILMS].forEach((film, index) => {
    const id = filmKey(film.name);
    const section = index < own.length ? "Your films" : film.maker;
    if (!options.has(id))
      options.set(id, { id, title: film.name, keywords: filmKeywords(film), section, film: film.name });
  });
  return [...options.values()];
}

const NO_FILM = [{ id: "", title: "Not given" }];

function typedFilm(query) {
  const { value: film } = readName(query);
  return film && { id: "as typed", title: `Use “${film}”`, section: "As typed", film };
}

function FilmNameModal({ film, onChoose, onClose }) {
  const profiles = useSaved((state) => state.filmProfiles);
  const sheets = useSaved((state) => state.sheets);
  return (
    <PickerModal
      title="Film"
      placeholder="Search, or type any name"
      first={NO_FILM}
      options={filmOptions(profiles, sheets)}
      chosenId={filmKey(film)}
      asTyped={typedFilm}
      onPick={(option) => onChoose({ film: option.film })}
      onClose={onClose}
    />
  );
}

const sizeOptions = (customFormats) =>
  [...ROLL_SIZES.map((size) => ({ size, format: undefined })), ...sheetSizes(customFormats)].map((choice) => ({
    id: choice.size,
    title: sizeText(choice),
    section: `${KIND_TITLES[kindOf(choice)]}s`,
    keywords: `${sizeText(choice)} ${kindOf(choice)}s${choice.size === "135" ? " 35 mm" : ""}`,
    choice,
  }));

function FilmSizeModal({ size, onChoose, onClose }) {
  const customFormats = useSaved((state) => state.customFormats);
  return (
    <PickerModal
      title="Sheet or roll"
      placeholder="4×5, 120…"
      options={sizeOptions(customFormats)}
      chosenId={size}
      onPick={({ id, choice }) => id !== size && onChoose(choice)}
      onClose={onClose}
    />
  );
}

/** A sheet's film and its size, side by side. `onChoose` gets the fields that change. */
export default function FilmChoice({ film, size, format, onChoose }) {
  const [picking, setPicking] = useState(null);
  const twoColumns = useTwoColumns();
  const width = twoColumns ? "grow basis-2/5" : "w-full";
  const close = () => setPicking(null);
  const filmName = film || "Not given";
  const sizeName = sizeText({ size, format }) ?? "Not given";
  return (
    <View className="flex-row flex-wrap gap-3">
      <ListRow
        inset
        title={filmName}
        subtitle="Film"
        label={`Film: ${filmName}`}
        className={width}
        onPress={() => setPicking("film")}
      />
      <ListRow
        inset
        title={sizeName}
        subtitle={size ? KIND_TITLES[kindOf({ size })] : "Size"}
        label={`Sheet or roll: ${sizeName}`}
        className={width}
        onPress={() => setPicking("size")}
      />
      {picking === "film" && <FilmNameModal film={film} onChoose={onChoose} onClose={close} />}
      {picking === "size" && <FilmSizeModal size={size} onChoose={onChoose} onClose={close} />}
    </View>
  );
}
