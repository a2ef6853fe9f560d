import { useDeferredValue } from "react";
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

// The figures are painted first, and the drawing and the load's verdict follow.
function Measures({ mix }) {
  return <MeasuresCard {...useDeferredValue(mix)} />;
}

function Options({ mixer: { batch, load, loadCheck, total } }) {
  const check = useDeferredValue(loadCheck);
  return (
    <>
      {!batch && <LoadCard {...load} check={check} />}
      <UnitCard unit={total.unit} />
    </>
  );
}

export default function DeveloperScreen({ route: { params } }) {
  const mixer = useMix(params);
  const chosenId = useDeferredValue(mixer.recipe?.id);
  const answer = <VolumesResult mixer={mixer} />;
  return (
    <ScreenFrame title="Developer">
      <PinnedAnswer>{answer}</PinnedAnswer>
      <RecipeList chosenId={chosenId} options={<Options mixer={mixer} />} drawing={<Measures mix={mixer.mix} />}>
        <PinnedAnswer inline>{answer}</PinnedAnswer>
        {mixer.batch && <BatchCard batch={mixer.batch} profileName={paramText(params?.profile)} />}
        <MixCard mixer={mixer} />
        {mixer.batch && mixer.loadCheck && (
          <Card>
            <LoadVerdict check={mixer.loadCheck} />
          </Card>
        )}
      </RecipeList>
      {mixer.batch ? <BatchActions mixer={mixer} params={params} /> : <RecipeActions mixer={mixer} />}
    </ScreenFrame>
  );
}
