import { createContext, useContext, useDeferredValue } from "react";
import PinnedAnswer from "#components/PinnedAnswer";
import ScreenFrame from "#components/ScreenFrame";
import MeasuresCard from "./MeasuresCard";
import MixCard from "./MixCard";
import RecipeList from "./RecipeList";
import SaveRecipeButton from "./SaveRecipeButton";
import { useMix } from "./useMix";
import VolumesResult from "./VolumesResult";

const MixerContext = createContext(null);

function Inputs() {
  const mixer = useContext(MixerContext);
  // The figures are painted first, and the drawing follows.
  const drawnMix = useDeferredValue(mixer.mix);
  return (
    <>
      <PinnedAnswer inline>
        <VolumesResult mixer={mixer} />
      </PinnedAnswer>
      <MixCard mixer={mixer} />
      <MeasuresCard mix={drawnMix} />
      <SaveRecipeButton mixer={mixer} />
    </>
  );
}

// The inputs head the list of recipes. They get the mix by context, so that a key press does not redraw that list.
const INPUTS = <Inputs />;

export default function DeveloperScreen({ route: { params } }) {
  const mixer = useMix(params);
  return (
    <ScreenFrame title="Developer">
      <PinnedAnswer>
        <VolumesResult mixer={mixer} />
      </PinnedAnswer>
      <MixerContext value={mixer}>
        <RecipeList header={INPUTS} chosenId={mixer.recipe?.id} onRecall={mixer.fill} />
      </MixerContext>
    </ScreenFrame>
  );
}
