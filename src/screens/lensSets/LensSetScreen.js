import { useState } from "react";
import Button from "#components/Button";
import EmptyState from "#components/EmptyState";
import LensPickerModal from "#components/LensPickerModal";
import LensRow from "#components/LensRow";
import ListPage from "#components/ListPage";
import ScreenFrame from "#components/ScreenFrame";
import ScrollPage from "#components/ScrollPage";
import { useCatalogueLenses } from "#hooks/useCatalogueLenses";
import { useLensSets } from "#hooks/useLensSets";
import { useApply } from "#hooks/useSaved";
import { addLenses, moveLens } from "#photography/gear/lensChanges";
import { spanText } from "#photography/gear/words";
import LensModal from "./LensModal";
import ReorderButtons from "./ReorderButtons";
import ReorderToggle from "./ReorderToggle";
import SetCard from "./SetCard";

function SetEditor({ set }) {
  const apply = useApply();
  const catalogue = useCatalogueLenses(set.gate);
  const [reordering, setReordering] = useState(false);
  const [browsing, setBrowsing] = useState(false);
  const [form, setForm] = useState(null);
  const { lenses, gate } = set;

  const renderRow = (lens, index) =>
    reordering ? (
      <LensRow lens={lens}>
        <ReorderButtons
          name={`${spanText(lens)} mm`}
          index={index}
          count={lenses.length}
          onMove={(step) => apply(moveLens(lens, step))}
        />
      </LensRow>
    ) : (
      <LensRow lens={lens} gate={gate} onPress={() => setForm({ lens })} />
    );
  const addButtons = (
    <>
      <Button icon="add" title="Add a lens" onPress={() => setForm({})} />
      {catalogue?.length > 0 && (
        <Button variant="tinted" icon="search" title="Add from the catalogue" onPress={() => setBrowsing(true)} />
      )}
    </>
  );
  const emptyState = (
    <EmptyState
      of="lenses"
      icon="lenses"
      title="No lenses in this set"
      message="Add the ones that you carry, or are thinking of."
    >
      {addButtons}
    </EmptyState>
  );

  return (
    <ScreenFrame
      title={set.name}
      action={lenses.length > 1 && <ReorderToggle active={reordering} onChange={setReordering} />}
    >
      <ListPage
        header={<SetCard set={set} />}
        items={lenses}
        renderRow={renderRow}
        footer={lenses.length ? addButtons : emptyState}
      />
      {form && <LensModal set={set} lens={form.lens} onClose={() => setForm(null)} />}
      {browsing && (
        <LensPickerModal
          gate={gate}
          onPick={(lens) => apply(addLenses(set.id, [lens]))}
          onClose={() => setBrowsing(false)}
        />
      )}
    </ScreenFrame>
  );
}

export default function LensSetScreen({ route, navigation }) {
  const set = useLensSets().find(({ id }) => id === route.params?.id);
  if (set) return <SetEditor set={set} />;
  return (
    <ScreenFrame title="Lens Set">
      <ScrollPage>
        <EmptyState
          of="lensSets"
          icon="lenses"
          title="This set is not here"
          message="It was deleted, or it belongs to another device."
        >
          <Button title="See your lens sets" onPress={() => navigation.popTo("LensSets")} />
        </EmptyState>
      </ScrollPage>
    </ScreenFrame>
  );
}
