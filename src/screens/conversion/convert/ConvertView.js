import { gateParams, takesViewLenses } from "../../../catalogues/gates";
import Disclosure from "../../../components/Disclosure";
import ScrollPage from "../../../components/ScrollPage";
import { lengthFieldText } from "../../../utils/inputRules";
import ViewfinderButton from "../ViewfinderButton";
import AddToSetButton from "./AddToSetButton";
import AperturePanel from "./AperturePanel";
import CloseFocusPanel from "./CloseFocusPanel";
import CoveragePanel from "./CoveragePanel";
import EquivalentResult from "./EquivalentResult";
import FramesCard from "./FramesCard";
import LensCard from "./LensCard";
import LineUpCard from "./LineUpCard";
import ScenePanel from "./ScenePanel";

export default function ConvertView({ choice, basis, onBasis }) {
  const { gate, lens, catalogue, chooseLens } = choice;
  const straightLens = lens?.kind === "fisheye" ? null : lens;
  return (
    <ScrollPage answer={<EquivalentResult gate={gate} lens={lens} />}>
      <LensCard choice={choice} />
      {gate && (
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
          {takesViewLenses(gate) && (
            <Disclosure title="Coverage and movements">
              <CoveragePanel gate={gate} lens={lens} onPick={chooseLens} />
            </Disclosure>
          )}
          <AddToSetButton gate={gate} lens={lens} />
          <ViewfinderButton
            params={straightLens && { ...gateParams(gate), focal: lengthFieldText(lens.focalMm, "mm") }}
          />
        </>
      )}
    </ScrollPage>
  );
}
