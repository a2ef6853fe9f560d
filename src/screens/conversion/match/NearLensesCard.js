import { useState } from "react";
import Card from "#components/Card";
import GlyphIcon from "#components/GlyphIcon";
import ListRow from "#components/ListRow";
import Notice from "#components/Notice";
import PickerModal from "#components/PickerModal";
import ThemedText from "#components/ThemedText";
import Touchable from "#components/Touchable";
import { lensNameText, mmText, wholeFocalText } from "#photography/gear/words";
import { fitText } from "#photography/optics/coverage";
import { CLOSE_PERCENT, shortlistOf } from "#photography/optics/nearLenses";

const SHORTLIST = 3;

function differenceText({ lens, percent }) {
  if (percent === 0) return lens.zoomMaxMm ? "In its range" : "The same view";
  return `${Math.abs(percent)}% ${percent > 0 ? "longer" : "wider"}`;
}

const wordsFor = (candidate, gate) => ({
  title: lensNameText(candidate.lens),
  subtitle: candidate.lens.label
    ? [differenceText(candidate), fitText(candidate.lens, gate)].filter(Boolean).join(" · ")
    : `No lenses are listed for ${gate.name}`,
});

export default function NearLensesCard({ match, gate, chosenId, onChoose }) {
  const [browsing, setBrowsing] = useState(false);
  const title = `Near ${wholeFocalText(match.exactMm)} mm`;
  const near = match.ranked.filter(({ close }) => close);
  const shortlist = near.length ? shortlistOf(near, SHORTLIST) : match.ranked.slice(0, 1);
  const shown = match.ranked.filter((candidate) => shortlist.includes(candidate) || candidate.lens.id === chosenId);
  return (
    <Card
      title={title}
      aside={<ThemedText variant="caption">for your {mmText(match.likedMm)}</ThemedText>}
      className="mt-3 gap-2 pb-3"
    >
      {!near.length && (
        <Notice tone="warning" title="Nothing is close">
          No listed lens for {gate.name} is within {CLOSE_PERCENT}%.{shown.length > 0 && " This is the nearest."}
        </Notice>
      )}
      {shown.map((candidate, place) => {
        const chosen = candidate.lens.id === chosenId;
        return (
          <ListRow
            key={place}
            {...wordsFor(candidate, gate)}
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
            onPress={() => onChoose(match, chosen ? undefined : candidate.lens)}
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
          options={near.map((candidate) => ({ ...candidate, ...wordsFor(candidate, gate), id: candidate.lens.id }))}
          chosenId={chosenId}
          onPick={({ lens }) => onChoose(match, lens)}
          onClose={() => setBrowsing(false)}
        />
      )}
    </Card>
  );
}
