import { useDeferredValue } from "react";
import PinnedAnswer from "#components/PinnedAnswer";
import ScreenFrame from "#components/ScreenFrame";
import LoadCard from "./LoadCard";
import MeasuresCard from "./MeasuresCard";
import MixCard from "./MixCard";
import RecipeActions from "./RecipeActions";
import RecipeList from "./RecipeList";
import { useMix } from "./useMix";
import VolumesResult from "./VolumesResult";

export default function DeveloperScreen({ route: { params } }) {
  const mixer = useMix(params);
  // The figures are painted first, and the drawing follows.
  const drawnMix = useDeferredValue(mixer.mix);
  const answer = <VolumesResult mixer={mixer} />;
  return (
    <ScreenFrame title="Developer">
      <PinnedAnswer>{answer}</PinnedAnswer>
      <RecipeList chosenId={mixer.recipe?.id} footer={<MeasuresCard mix={drawnMix} />}>
        <PinnedAnswer inline>{answer}</PinnedAnswer>
        <MixCard mixer={mixer} />
        <LoadCard {...mixer.load} check={mixer.loadCheck} />
      </RecipeList>
      <RecipeActions mixer={mixer} />
    </ScreenFrame>
  );
}
