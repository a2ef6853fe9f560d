import { useNavigation } from "@react-navigation/native";
import { gateParams, takesViewLenses } from "../../../catalogues/gates";
import Button from "../../../components/Button";
import Disclosure from "../../../components/Disclosure";
import ScrollPage from "../../../components/ScrollPage";
import AperturePanel from "./AperturePanel";
import CloseFocusPanel from "./CloseFocusPanel";
import CoveragePanel from "./CoveragePanel";
import EquivalentResult from "./EquivalentResult";
import FramesCard from "./FramesCard";
import LensCard from "./LensCard";
import LineUpCard from "./LineUpCard";
import ScenePanel from "./ScenePanel";

export default function ConvertView({ choice, basis, onBasis }) {
  const navigation = useNavigation();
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
          <Button
            variant="tinted"
            icon="scan-outline"
            title="See it in the viewfinder"
            disabled={!straightLens}
            onPress={() => navigation.navigate("Viewfinder", { ...gateParams(gate), focal: String(lens.focalMm) })}
          />
        </>
      )}
    </ScrollPage>
  );
}
