import Disclosure from "#components/Disclosure";
import { gateParams } from "#photography/gear/gates";
import { lengthFieldText } from "#photography/gear/lengths";
import ViewfinderButton from "#screens/conversion/ViewfinderButton";
import AddToSetButton from "./AddToSetButton";
import AperturePanel from "./AperturePanel";
import CloseFocusPanel from "./CloseFocusPanel";
import CoveragePanel from "./CoveragePanel";
import FramesCard from "./FramesCard";
import LineUpCard from "./LineUpCard";
import ScenePanel from "./ScenePanel";

export default function LensDetails({ choice, basis, onBasis }) {
  const { gate, lens, catalogue, chooseLens } = choice;
  const straightLens = lens?.kind === "fisheye" ? null : lens;
  return (
    <>
      {gate.camera?.kind === "roll" && catalogue && (
        <LineUpCard gate={gate} lenses={catalogue} chosenId={lens?.id} onPick={chooseLens} />
      )}
      <FramesCard gate={gate} lens={lens} basis={basis} onBasis={onBasis} />
      <Disclosure title="Aperture and close focus">
        <AperturePanel gate={gate} />
        <CloseFocusPanel gate={gate} lens={lens} unit={choice.focal.unit} />
      </Disclosure>
      <Disclosure title="What it takes in">
        <ScenePanel gate={gate} lens={straightLens} />
      </Disclosure>
      {gate.takesViewLenses && (
        <Disclosure title="Coverage and movements">
          <CoveragePanel gate={gate} lens={lens} onPick={chooseLens} />
        </Disclosure>
      )}
      <AddToSetButton gate={gate} lens={lens} />
      <ViewfinderButton params={straightLens && { ...gateParams(gate), focal: lengthFieldText(lens.focalMm, "mm") }} />
    </>
  );
}
