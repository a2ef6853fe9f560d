import { useState } from "react";
import ActionBar from "#components/ActionBar";
import Button from "#components/Button";
import GlyphIcon from "#components/GlyphIcon";
import IconWell from "#components/IconWell";
import ListPage from "#components/ListPage";
import ListRow from "#components/ListRow";
import ScreenFrame from "#components/ScreenFrame";
import { useApply, useSaved } from "#hooks/useSaved";
import { savedFilm } from "#photography/exposure/films";
import { filmSummary } from "#photography/exposure/words";
import { leave, leftIn } from "#utils/changes";
import FilmPickerModal from "./FilmPickerModal";
import FilmProfileModal from "./FilmProfileModal";
import FirstFilmPage from "./FirstFilmPage";

export default function FilmProfilesScreen() {
  const apply = useApply();
  const profiles = useSaved((state) => state.filmProfiles);
  const idInUse = useSaved((state) => leftIn(state, "reciprocity").filmId);
  const inUse = profiles.find(({ id }) => id === idInUse);
  const [browsing, setBrowsing] = useState(false);
  const [form, setForm] = useState(null);

  // Adding to the list must not change the film that an exposure is being worked out for.
  function chooseIfNone(id) {
    if (!inUse) apply(leave("reciprocity", ({ publishedId }) => (publishedId ? {} : { filmId: id })));
  }

  function renderRow(profile) {
    const tone = profile === inUse ? "red" : "muted";
    return (
      <ListRow
        title={profile.name}
        subtitle={[`${profile === inUse ? "In use · " : ""}${filmSummary(savedFilm(profile))}`, profile.note]
          .filter(Boolean)
          .join("\n")}
        leading={
          <IconWell tone={tone}>
            <GlyphIcon name="film-outline" tone={tone} size={24} />
          </IconWell>
        }
        onPress={() => setForm({ profile })}
      />
    );
  }

  return (
    <ScreenFrame title="Film Profiles">
      {profiles.length ? (
        <>
          <ListPage items={profiles} renderRow={renderRow} />
          <ActionBar>
            <Button title="Add a published film" className="grow px-3" onPress={() => setBrowsing(true)} />
            <Button variant="tinted" title="Enter my own" className="grow px-3" onPress={() => setForm({})} />
          </ActionBar>
        </>
      ) : (
        <FirstFilmPage onAdded={chooseIfNone} />
      )}
      {browsing && <FilmPickerModal unsavedOnly onChoose={chooseIfNone} onClose={() => setBrowsing(false)} />}
      {form && <FilmProfileModal profile={form.profile} onAdded={chooseIfNone} onClose={() => setForm(null)} />}
    </ScreenFrame>
  );
}
