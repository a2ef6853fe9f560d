import { useState } from "react";
import Card from "#components/Card";
import GlyphIcon from "#components/GlyphIcon";
import ListRow from "#components/ListRow";
import Notice from "#components/Notice";
import PickerModal from "#components/PickerModal";
import ThemedText from "#components/ThemedText";
import Touchable from "#components/Touchable";
import { useResumedField } from "#hooks/useResumed";
import { lensNameText, mmText, wholeFocalText } from "#photography/gear/words";
import { fitText } from "#photography/optics/coverage";
import { CLOSE_PERCENT, shortlistOf } from "#photography/optics/nearLenses";

const SHORTLIST = 3;
const OWNED = [{ tone: "accent", text: "You own it" }];

function differenceText({ lens, percent }) {
  if (percent === 0) return lens.zoomMaxMm ? "In its range" : "The same view";
  return `${Math.abs(percent)}% ${percent > 0 ? "longer" : "wider"}`;
}

const wordsFor = (candidate, gate, distanceUnit) => ({
  title: lensNameText(candidate.lens),
  subtitle: candidate.bare
    ? `No lenses are listed for ${gate.setId ? "this camera" : gate.name}`
    : [differenceText(candidate), fitText(candidate.lens, gate, distanceUnit)].filter(Boolean).join(" · "),
});

function rowsOf({ near, nearest }, ticked) {
  const rows = nearest ? [nearest] : shortlistOf(near, SHORTLIST);
  return !ticked || rows.some(({ lens }) => lens === ticked.lens) ? rows : [...rows, ticked];
}

function optionsOf(near, gate, distanceUnit) {
  const ownsSome = near.some(({ owned }) => owned);
  return [...near]
    .sort((a, b) => Boolean(b.owned) - Boolean(a.owned))
    .map((candidate) => ({
      ...wordsFor(candidate, gate, distanceUnit),
      id: candidate.lens.id,
      section: ownsSome && (candidate.owned ? "Your lenses" : "Others"),
    }));
}

export default function NearLensesCard({ match, gate, ticked, onTick }) {
  const [browsing, setBrowsing] = useState(false);
  const [distanceUnit] = useResumedField("gear", "distanceUnit");
  const { likedMm, exactMm, near } = match;
  const title = `Near ${wholeFocalText(exactMm)} mm`;
  const shown = rowsOf(match, ticked);
  return (
    <Card
      title={title}
      aside={<ThemedText variant="caption">for your {mmText(likedMm)}</ThemedText>}
      className="mt-3 gap-2 pb-3"
    >
      {!near.length && (
        <Notice tone="warning" title="Nothing is close">
          No listed lens for {gate.name} is within {CLOSE_PERCENT}%.{match.nearest && " This is the nearest."}
        </Notice>
      )}
      {shown.map((candidate, place) => {
        const chosen = candidate.lens === ticked?.lens;
        return (
          <ListRow
            key={place}
            {...wordsFor(candidate, gate, distanceUnit)}
            badges={candidate.owned ? OWNED : undefined}
            role="checkbox"
            aria-checked={chosen}
            haptic="light"
            icon={null}
            leading={
              <GlyphIcon
                name={chosen ? "checkmark-circle" : "ellipse-outline"}
                tone={chosen ? "accent" : "rim"}
                size={26}
              />
            }
            onPress={() => onTick(likedMm, chosen ? null : candidate.lens.id)}
          />
        );
      })}
      {near.length > shown.length && (
        <Touchable className="-mb-2 justify-center border-t border-track" onPress={() => setBrowsing(true)}>
          <ThemedText variant="label" className="text-accent">
            All {near.length} {title.toLowerCase()}
          </ThemedText>
        </Touchable>
      )}
      {browsing && (
        <PickerModal
          title={title}
          options={optionsOf(near, gate, distanceUnit)}
          chosenId={ticked?.lens.id}
          onPick={({ id }) => onTick(likedMm, id)}
          onClose={() => setBrowsing(false)}
        />
      )}
    </Card>
  );
}
