import Card from "#components/Card";
import MeteredTimeField from "#components/MeteredTimeField";
import Notice from "#components/Notice";
import ScreenFrame from "#components/ScreenFrame";
import ScrollPage from "#components/ScrollPage";
import { useResumed } from "#hooks/useResumed";
import { useSaved } from "#hooks/useSaved";
import { readMeteredTime } from "#photography/exposure/inputs";
import { reciprocityExposure } from "#photography/exposure/reciprocity";
import { paramText } from "#utils/addressParams";
import { isPastTheClock } from "#utils/timeText";
import BellowsTimeButton from "./BellowsTimeButton";
import CurveCard from "./CurveCard";
import FilmRow from "./FilmRow";
import FirstFilmPage from "./FirstFilmPage";
import LinksCard from "./LinksCard";
import RangeNotice from "./RangeNotice";
import ReciprocityResult from "./ReciprocityResult";
import TimeChips from "./TimeChips";
import { useFilmChoice } from "./useFilmChoice";

export default function ReciprocityScreen({ route: { params } }) {
  const hasProfiles = useSaved((state) => state.filmProfiles.length > 0);
  const { film, unknown, choose } = useFilmChoice(paramText(params?.profile));
  const [left, edit] = useResumed(
    "reciprocity",
    () => params?.time != null && { time: paramText(params.time), carried: params.from === "bellows" },
  );
  const time = { ...readMeteredTime(left.time), text: left.time, type: (text) => edit({ time: text, carried: false }) };
  const { carried } = left;
  const exposure = film && time.value ? reciprocityExposure(film, time.value) : null;

  return (
    <ScreenFrame title="Reciprocity">
      {hasProfiles ? (
        <ScrollPage answer={<ReciprocityResult exposure={exposure} />}>
          <Card className="pt-3">
            <FilmRow film={film} onChoose={choose} />
            {unknown && <Notice tone="error">The link names a film that is not on this device. Choose one.</Notice>}
            <MeteredTimeField input={time} remark={carried && "with bellows and any filter"} />
            <TimeChips seconds={time.value} onPick={time.type} />
            {!carried && <BellowsTimeButton time={time} onTake={(text) => edit({ time: text, carried: true })} />}
            {exposure && <RangeNotice film={film} exposure={exposure} />}
          </Card>
          {film && (
            <CurveCard film={film} exposure={exposure && !isPastTheClock(exposure.correctedS) ? exposure : null} />
          )}
          <LinksCard time={time.value && time.text} bellowsCounted={carried} />
        </ScrollPage>
      ) : (
        <FirstFilmPage waitingS={time.value} onAdded={choose} />
      )}
    </ScreenFrame>
  );
}
