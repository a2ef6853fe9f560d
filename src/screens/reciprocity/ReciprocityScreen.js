import { useState } from "react";
import AfterAnswer from "#components/AfterAnswer";
import ExposureActions from "#components/exposure/ExposureActions";
import LapseCard from "#components/exposure/LapseCard";
import HeaderButton from "#components/HeaderButton";
import Notice from "#components/Notice";
import ScreenFrame from "#components/ScreenFrame";
import ScrollPage from "#components/ScrollPage";
import { useExposure, useExposureGear } from "#hooks/useExposure";
import { useSaved } from "#hooks/useSaved";
import { newExposure } from "#photography/exposure/changes";
import { workOut } from "#photography/exposure/exposure";
import { choiceInAddress, chosenFilm, profileChoice, publishedChoice } from "#photography/exposure/filmChoice";
import AdviceCard from "./AdviceCard";
import CurveCard from "./CurveCard";
import FirstFilmPage from "./FirstFilmPage";
import LinksCard from "./LinksCard";
import MeterCard from "./MeterCard";
import ReciprocityResult from "./ReciprocityResult";
import WorkingCard from "./WorkingCard";

// With no profiles the tool asks for one, whatever film an earlier address named.
const openingChoice = (params, profiles) =>
  choiceInAddress(params, profiles) ?? (!profiles.length && { publishedId: null });

function useChosenFilm(filmId, publishedId, isLost) {
  const profiles = useSaved((state) => state.filmProfiles);
  return (!isLost && chosenFilm(filmId, publishedId, profiles)) || null;
}

function NewButton({ onEdit }) {
  return (
    <HeaderButton
      title="New"
      accessibilityHint="Clears the time, the filters and the bellows"
      onPress={() => onEdit((exposure) => newExposure("reciprocity", exposure))}
    />
  );
}

export default function ReciprocityScreen({ route: { params } }) {
  const profiles = useSaved((state) => state.filmProfiles);
  const { exposure, begun, edit, handOver, revive } = useExposure("reciprocity", params, () =>
    openingChoice(params, profiles),
  );
  const gear = useExposureGear(exposure.lensId, exposure.focal.mm);
  // A link to an unknown film never falls back on another.
  const [filmIsLost, setFilmIsLost] = useState(() => choiceInAddress(params, profiles) === null);
  const film = useChosenFilm(exposure.filmId, exposure.publishedId, filmIsLost);
  const worked = workOut(exposure, { ...gear, film });

  function choose(choice) {
    setFilmIsLost(false);
    edit(choice);
  }
  const chooseProfile = (id) => choose(profileChoice(id));
  const lostNotice = filmIsLost && (
    <Notice tone="error">The link names a film that is not on this device. Choose one.</Notice>
  );

  if (!profiles.length && !film) {
    return (
      <ScreenFrame title="Reciprocity">
        <FirstFilmPage notice={lostNotice} waitingS={worked.lightS} onAdded={chooseProfile} />
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame title="Reciprocity" action={begun && <NewButton onEdit={edit} />}>
      <ScrollPage answer={<ReciprocityResult worked={worked} />}>
        {lostNotice}
        {revive && <LapseCard onRevive={revive} />}
        <MeterCard exposure={exposure} onEdit={edit} />
        <AfterAnswer>
          <WorkingCard worked={worked} onEdit={edit} onBellows={handOver} onChoose={chooseProfile} />
          {film && (
            <AdviceCard
              film={film}
              reciprocity={worked.reciprocity}
              onRival={(id) => choose(publishedChoice(id, profiles))}
            />
          )}
          {film && !film.silent && <CurveCard film={film} reciprocity={worked.reciprocity} />}
        </AfterAnswer>
        <LinksCard onBellows={!begun || exposure.carried || worked.bellows ? undefined : handOver} />
      </ScrollPage>
      {begun && <ExposureActions worked={worked} />}
    </ScreenFrame>
  );
}
