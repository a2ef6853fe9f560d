import { useState } from "react";
import Button from "#components/Button";
import GlyphIcon from "#components/GlyphIcon";
import IconWell from "#components/IconWell";
import ListPage from "#components/ListPage";
import ListRow from "#components/ListRow";
import ScreenFrame from "#components/ScreenFrame";
import { useApply, useSaved } from "#hooks/useSaved";
import { chooseFilmProfile, chosenFilmProfile } from "#photography/exposure/changes";
import { filmSummary } from "#photography/exposure/reciprocity";
import FilmPickerModal from "./FilmPickerModal";
import FilmProfileModal from "./FilmProfileModal";
import FirstFilmPage from "./FirstFilmPage";

export default function FilmProfilesScreen() {
  const apply = useApply();
  const profiles = useSaved((state) => state.filmProfiles);
  const inUse = useSaved(chosenFilmProfile);
  const [browsing, setBrowsing] = useState(false);
  const [form, setForm] = useState(null);

  // Adding to the list must not change the film that an exposure is being worked out for.
  function chooseIfNone(id) {
    if (!inUse) apply(chooseFilmProfile(id));
  }

  function renderRow(profile) {
    const tone = profile === inUse ? "red" : "muted";
    return (
      <ListRow
        title={profile.name}
        subtitle={[`${profile === inUse ? "In use · " : ""}${filmSummary(profile)}`, profile.note]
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
  const addButtons = (
    <>
      <Button icon="add" title="Add a published film" onPress={() => setBrowsing(true)} />
      <Button variant="tinted" icon="create-outline" title="Enter my own" onPress={() => setForm({})} />
    </>
  );

  return (
    <ScreenFrame title="Film Profiles">
      {profiles.length ? (
        <ListPage items={profiles} renderRow={renderRow} footer={addButtons} />
      ) : (
        <FirstFilmPage onAdded={chooseIfNone} />
      )}
      {browsing && <FilmPickerModal unsavedOnly onChoose={chooseIfNone} onClose={() => setBrowsing(false)} />}
      {form && <FilmProfileModal profile={form.profile} onAdded={chooseIfNone} onClose={() => setForm(null)} />}
    </ScreenFrame>
  );
}
