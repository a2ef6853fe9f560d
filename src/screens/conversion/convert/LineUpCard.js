import Card from "#components/Card";
import ThemedText from "#components/ThemedText";
import TileGrid from "#components/TileGrid";
import Touchable from "#components/Touchable";
import { lensNameText, spanText } from "#photography/gear/words";
import { equivalentText } from "#photography/optics/conversion";
import { joinClasses } from "#utils/joinClasses";

function LensTile({ lens, gate, chosen, onPick }) {
  const onChosen = chosen && "text-on-accent";
  const equivalent = equivalentText(lens, gate);
  const [aperture] = /f\/\S+/.exec(lens.label);
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      label={`${lensNameText(lens)}, like ${equivalent} mm`}
      haptic="light"
      className={joinClasses("grow items-center justify-center rounded-field py-2", chosen ? "bg-accent" : "bg-well")}
      onPress={() => onPick(lens)}
    >
      <ThemedText variant="heading" className={onChosen}>
        {lens.zoomMaxMm ? spanText(lens) : `${lens.focalMm} mm`}
      </ThemedText>
      <ThemedText variant="caption" className={joinClasses("text-2xs", onChosen)}>
        {lens.kind === "fisheye" ? "fisheye" : [aperture, lens.kind].join(" ").trim()}
      </ThemedText>
      <ThemedText className={joinClasses("text-center text-2xs font-bold text-accent", onChosen)}>
        like {equivalent}
      </ThemedText>
    </Touchable>
  );
}

/** A roll-film camera's lenses, each already converted. */
export default function LineUpCard({ gate, lenses, chosenId, onPick }) {
  return (
    <Card title="Its lenses">
      <TileGrid label="Its lenses" tileWidth={76}>
        {lenses.map((lens) => (
          <LensTile key={lens.id} lens={lens} gate={gate} chosen={lens.id === chosenId} onPick={onPick} />
        ))}
      </TileGrid>
    </Card>
  );
}
