import { createContext, useContext, useDeferredValue } from "react";
import Card from "#components/Card";
import PinnedAnswer from "#components/PinnedAnswer";
import ScreenFrame from "#components/ScreenFrame";
import BatchCard from "#components/sheets/BatchCard";
import { paramText } from "#utils/addressParams";
import BatchActions from "./BatchActions";
import LoadCard, { LoadVerdict } from "./LoadCard";
import MeasuresCard from "./MeasuresCard";
import MixCard from "./MixCard";
import RecipeActions from "./RecipeActions";
import RecipeList from "./RecipeList";
import UnitCard from "./UnitCard";
import { useMix } from "./useMix";
import VolumesResult from "./VolumesResult";

// The inputs and the drawing lie inside the list of recipes. They get the mix this way, so that typing skips the list.
const MixerContext = createContext(null);

// The figures are painted first, and the drawing and the load's verdict follow.
function Measures() {
  const mix = useDeferredValue(useContext(MixerContext).mix);
  return <MeasuresCard {...mix} />;
}

function Options() {
  const { batch, load, loadCheck, total } = useContext(MixerContext);
  const check = useDeferredValue(loadCheck);
  return (
    <>
      {!batch && <LoadCard {...load} check={check} />}
      <UnitCard unit={total.unit} />
    </>
  );
}

function Inputs({ profileName }) {
  const mixer = useContext(MixerContext);
  return (
    <>
      <PinnedAnswer inline>
        <VolumesResult mixer={mixer} />
      </PinnedAnswer>
      {mixer.batch && <BatchCard batch={mixer.batch} profileName={profileName} />}
      <MixCard mixer={mixer} />
      {mixer.batch && mixer.loadCheck && (
        <Card>
          <LoadVerdict check={mixer.loadCheck} />
        </Card>
      )}
    </>
  );
}

export default function DeveloperScreen({ route: { params } }) {
  const mixer = useMix(params);
  const chosenId = useDeferredValue(mixer.recipe?.id);
  return (
    <ScreenFrame title="Developer">
      <PinnedAnswer>
        <VolumesResult mixer={mixer} />
      </PinnedAnswer>
      <MixerContext value={mixer}>
        <RecipeList chosenId={chosenId} options={<Options />} drawing={<Measures />}>
          <Inputs profileName={paramText(params?.profile)} />
        </RecipeList>
      </MixerContext>
      {mixer.batch ? <BatchActions mixer={mixer} params={params} /> : <RecipeActions mixer={mixer} />}
    </ScreenFrame>
  );
}
