import { useState } from "react";
import ActionBar from "#components/ActionBar";
import Button from "#components/Button";
import EmptyState from "#components/EmptyState";
import ListPage from "#components/ListPage";
import ListRow from "#components/ListRow";
import Notice from "#components/Notice";
import ScreenFrame from "#components/ScreenFrame";
import SetIcon from "#components/SetIcon";
import { useDefaultGate, useGate } from "#hooks/useGate";
import { useLensSets } from "#hooks/useLensSets";
import { useApply } from "#hooks/useSaved";
import { choiceInAddress, UNKNOWN_FORMAT } from "#photography/gear/gates";
import { moveLensSet } from "#photography/gear/lensChanges";
import { focalText, lensCountText, spanText } from "#photography/gear/words";
import { seriesTone } from "#theme/tokens";
import { countText } from "#utils/numbers";
import NewLensSetModal from "./NewLensSetModal";
import ReorderButtons from "./ReorderButtons";
import ReorderToggle from "./ReorderToggle";

const MOST_FOCALS_NAMED = 5;

function contentsOf(lenses) {
  if (!lenses.length || lenses.length > MOST_FOCALS_NAMED) return lensCountText(lenses.length);
  if (lenses.some(({ unit }) => unit === "in"))
    return lenses.map((lens) => focalText(lens).replace(" ", "\u00a0")).join(", ");
  return `${lenses.map((lens) => spanText(lens)).join(", ")} mm`;
}

const summaryOf = ({ gate, gates, lenses }) =>
  [
    gate?.camera?.name ?? gates[0]?.name ?? "Needs a format",
    gates.length > 1 && countText(gates.length - 1, "back"),
    contentsOf(lenses),
  ]
    .filter(Boolean)
    .join(" · ");

export default function LensSetsScreen({ route, navigation }) {
  const apply = useApply();
  const sets = useLensSets();
  const defaultGate = useDefaultGate();
  const asked = choiceInAddress(route.params);
  const askedGate = useGate(asked ?? {});
  const [creating, setCreating] = useState(false);
  const [reordering, setReordering] = useState(false);
  const openSet = (id) => navigation.navigate("LensSet", { id });

  const renderRow = (set, index) => (
    <ListRow
      title={set.name}
      subtitle={summaryOf(set)}
      leading={!reordering && <SetIcon tone={seriesTone(index)} />}
      onPress={reordering ? undefined : () => openSet(set.id)}
      className="min-h-[52px]"
    >
      {reordering && (
        <ReorderButtons
          name={set.name}
          index={index}
          count={sets.length}
          onMove={(step) => apply(moveLensSet(set, step))}
        />
      )}
    </ListRow>
  );
  const emptyState = (
    <EmptyState
      of="lensSets"
      icon="lenses"
      title="No lens sets yet"
      message="A set holds the lenses that you carry for one camera. Compare, the viewfinder and the bellows tool all use them."
    >
      <Button
        variant="tinted"
        title="Match my 35 mm favourites"
        onPress={() => navigation.navigate("Conversion", { mode: "match" })}
      />
    </EmptyState>
  );

  return (
    <ScreenFrame
      title="Lens Sets"
      action={sets.length > 1 && <ReorderToggle active={reordering} onChange={setReordering} />}
    >
      <ListPage
        header={asked && !askedGate && <Notice tone="warning">{UNKNOWN_FORMAT}</Notice>}
        items={sets}
        renderRow={renderRow}
        footer={!sets.length && emptyState}
      />
      <ActionBar>
        <Button icon="add" title="New lens set" className="grow" onPress={() => setCreating(true)} />
      </ActionBar>
      {creating && (
        <NewLensSetModal initialGate={askedGate ?? defaultGate} onAdded={openSet} onClose={() => setCreating(false)} />
      )}
    </ScreenFrame>
  );
}
