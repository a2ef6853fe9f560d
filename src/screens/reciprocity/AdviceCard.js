import Card from "#components/Card";
import ListRow from "#components/ListRow";
import { shownSeconds } from "#photography/exposure/exposure";
import { publishedFilm } from "#photography/exposure/films";
import { reciprocityOf } from "#photography/exposure/reciprocity";
import { basisText, developmentText } from "#photography/exposure/words";
import { exposureText, spelledTime } from "#utils/timeText";

function MakersRow({ title, maker, givenForS }) {
  return <ListRow title={title} subtitle={`${maker}’s advice for ${spelledTime(givenForS)}`} />;
}

/** What else is published for this time: the maker's filtration and development, and a rival figure to change to. */
export default function AdviceCard({ film, reciprocity, onRival }) {
  const { meteredS, corrects, filtration, development } = reciprocity ?? {};
  const rival = corrects && publishedFilm(film.rivalId);
  const rivalS = rival && shownSeconds(reciprocityOf(rival, meteredS).correctedS);
  if (!filtration && !development && !rivalS) return null;
  return (
    <Card className="py-3">
      {filtration && (
        <MakersRow title={`Add a ${filtration.value} filter`} maker={film.maker} givenForS={filtration.givenForS} />
      )}
      {development && (
        <MakersRow title={developmentText(development.value)} maker={film.maker} givenForS={development.givenForS} />
      )}
      {rivalS ? (
        <ListRow
          title={basisText(rival)}
          subtitle="Use it instead"
          value={exposureText(rivalS)}
          icon="swap-horizontal"
          haptic="light"
          onPress={() => onRival(rival.id)}
        />
      ) : null}
    </Card>
  );
}
