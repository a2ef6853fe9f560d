import { useState } from "react";
import Button from "#components/Button";
import EmptyState from "#components/EmptyState";
import ListPage from "#components/ListPage";
import ListRow from "#components/ListRow";
import ScreenFrame from "#components/ScreenFrame";
import SetIcon from "#components/SetIcon";
import { useDefaultGate } from "#hooks/useGate";
import { useLensSets } from "#hooks/useLensSets";
import { useApply } from "#hooks/useSaved";
import { moveLensSet } from "#photography/gear/lensChanges";
import { lensCountText, spanText } from "#photography/gear/words";
import { seriesTone } from "#theme/tokens";
import NewLensSetModal from "./NewLensSetModal";
import ReorderButtons from "./ReorderButtons";
import ReorderToggle from "./ReorderToggle";

const MOST_FOCALS_NAMED = 5;

function summaryOf({ gate, lenses }) {
  const named = lenses.length > 0 && lenses.length <= MOST_FOCALS_NAMED;
  const contents = named ? `${lenses.map((lens) => spanText(lens)).join(", ")} mm` : lensCountText(lenses.length);
  return `${gate?.name ?? "Needs a format"} · ${contents}`;
}

export default function LensSetsScreen({ navigation }) {
  const apply = useApply();
  const sets = useLensSets();
  const defaultGate = useDefaultGate();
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
  const newSetButton = <Button icon="add" title="New lens set" onPress={() => setCreating(true)} />;
  const emptyState = (
    <EmptyState
      of="lensSets"
      icon="lenses"
      title="No lens sets yet"
      message="A set holds the lenses that you carry for one camera. Compare, the viewfinder and the bellows tool all use them."
    >
      {newSetButton}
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
      <ListPage items={sets} renderRow={renderRow} footer={sets.length ? newSetButton : emptyState} />
      {creating && <NewLensSetModal initialGate={defaultGate} onAdded={openSet} onClose={() => setCreating(false)} />}
    </ScreenFrame>
  );
}
