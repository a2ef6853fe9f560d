import { useNavigation } from "@react-navigation/native";
import { useDeferredValue, useState } from "react";
import ActionBar from "#components/ActionBar";
import Button from "#components/Button";
import EmptyState from "#components/EmptyState";
import LensRow from "#components/LensRow";
import ListPage from "#components/ListPage";
import ScreenFrame from "#components/ScreenFrame";
import ScrollPage from "#components/ScrollPage";
import { useLensSets } from "#hooks/useLensSets";
import { useApply } from "#hooks/useSaved";
import { moveLens } from "#photography/gear/lensChanges";
import { focalText } from "#photography/gear/words";
import AddLensesModal from "./AddLensesModal";
import CameraCard from "./CameraCard";
import LensModal from "./LensModal";
import ReorderButtons from "./ReorderButtons";
import ReorderToggle from "./ReorderToggle";
import SetButtons from "./SetButtons";
import TypedLensRow from "./TypedLensRow";

const TYPED_LENS_ROW = { id: "typed lens" };

// The rows below these are off screen while the backs' switch is on it, so they can follow in a later frame.
const FIRST_SCREENFUL = 7;

function EditableRow({ lens, gate, onEdit }) {
  return <LensRow editable lens={lens} gate={gate} icon={null} onPress={() => onEdit({ lens })} />;
}

function SetEditor({ set }) {
  const navigation = useNavigation();
  const apply = useApply();
  const [reordering, setReordering] = useState(false);
  const [adding, setAdding] = useState(false);
  const [form, setForm] = useState(null);
  const { lenses, gate } = set;
  const laterGate = useDeferredValue(gate);

  function renderRow(lens, index) {
    if (lens === TYPED_LENS_ROW) return <TypedLensRow onPress={() => setForm({})} />;
    if (!reordering)
      return <EditableRow lens={lens} gate={index < FIRST_SCREENFUL ? gate : laterGate} onEdit={setForm} />;
    return (
      <LensRow lens={lens}>
        <ReorderButtons
          name={focalText(lens)}
          index={index}
          count={lenses.length}
          onMove={(step) => apply(moveLens(lens, step))}
        />
      </LensRow>
    );
  }

  const emptyState = (
    <EmptyState
      of="lenses"
      icon="lenses"
      title="No lenses in this set"
      message="Add the ones that you carry, or are thinking of."
    >
      <TypedLensRow inset onPress={() => setForm({})} />
    </EmptyState>
  );

  return (
    <ScreenFrame
      title={set.name}
      action={lenses.length > 1 && <ReorderToggle active={reordering} onChange={setReordering} />}
    >
      <ListPage
        header={<CameraCard set={set} />}
        items={reordering || !lenses.length ? lenses : [...lenses, TYPED_LENS_ROW]}
        renderRow={renderRow}
        footer={
          <>
            {!lenses.length && emptyState}
            <SetButtons set={set} />
          </>
        }
      />
      {gate && (
        <ActionBar>
          <Button icon="add" title="Add lenses" className="grow" onPress={() => setAdding(true)} />
          <Button
            variant="tinted"
            title="Viewfinder"
            className="grow"
            onPress={() => navigation.navigate("Viewfinder", { set: set.id }, { pop: true })}
          />
        </ActionBar>
      )}
      {form && <LensModal set={set} lens={form.lens} onClose={() => setForm(null)} />}
      {adding && gate && <AddLensesModal set={set} onClose={() => setAdding(false)} />}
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
