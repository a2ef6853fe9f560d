import { useNavigation } from "@react-navigation/native";
import { createContext, useContext, useDeferredValue, useState } from "react";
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

// The rows get their back this way, so that switching it skips the list around them.
const GateContext = createContext(null);

function EditableRow({ lens, urgent, onEdit }) {
  const gate = useContext(GateContext);
  const laterGate = useDeferredValue(gate);
  return <LensRow editable lens={lens} gate={urgent ? gate : laterGate} icon={null} onPress={() => onEdit({ lens })} />;
}

function SetActions({ setId, onAdd }) {
  const navigation = useNavigation();
  return (
    <ActionBar>
      <Button icon="add" title="Add lenses" className="grow" onPress={onAdd} />
      <Button
        variant="tinted"
        title="Viewfinder"
        className="grow"
        onPress={() => navigation.navigate("Viewfinder", { set: setId }, { pop: true })}
      />
    </ActionBar>
  );
}

function SetEditor({ set }) {
  const apply = useApply();
  const [reordering, setReordering] = useState(false);
  const [adding, setAdding] = useState(false);
  const [form, setForm] = useState(null);
  const { lenses, gate } = set;
  const startAdding = () => setAdding(true);

  function renderRow(lens, index) {
    if (lens === TYPED_LENS_ROW) return <TypedLensRow onPress={() => setForm({})} />;
    if (!reordering) return <EditableRow lens={lens} urgent={index < FIRST_SCREENFUL} onEdit={setForm} />;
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
      <GateContext value={gate}>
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
      </GateContext>
      {gate && <SetActions setId={set.id} onAdd={startAdding} />}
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
