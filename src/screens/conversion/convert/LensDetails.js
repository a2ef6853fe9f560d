import Disclosure from "#components/Disclosure";
import { gateParams } from "#photography/gear/gates";
import { lengthFieldText } from "#photography/gear/lengths";
import ViewfinderButton from "#screens/conversion/ViewfinderButton";
import AddToSetButton from "./AddToSetButton";
import AperturePanel from "./AperturePanel";
import CloseFocusPanel from "./CloseFocusPanel";
import CoveragePanel from "./CoveragePanel";
import DepthPanel from "./DepthPanel";
import FramesCard from "./FramesCard";
import LineUpCard from "./LineUpCard";
import { PanelInputs, useTypedCircle } from "./panelInputs";
import ScenePanel from "./ScenePanel";
import SpreadPanel from "./SpreadPanel";

const viewfinderParams = (gate, lens) => ({
  ...gateParams(gate),
  ...(gate.setId && { set: gate.setId }),
  focal: lengthFieldText(lens.focalMm, "mm"),
});

function Details({ address, choice }) {
  const { gate, catalogue, chooseLens } = choice;
  const { unit } = choice.focal;
  const { lens, field: circleField } = useTypedCircle(choice.lens, gate);
  const straightLens = lens?.kind === "fisheye" ? null : lens;
  const hasMovements = gate.takesViewLenses || Boolean(lens?.circleMm);

  // A panel that the address asks about is open, and comes first.
  const depthAsked = (address?.aperture ?? address?.distance) != null;
  const spreadAsked = address?.spread != null;
  const depth = (
    <Disclosure title="Depth of field" startsOpen={depthAsked}>
      <DepthPanel gate={gate} lens={lens} />
    </Disclosure>
  );
  const spread = (
    <Disclosure title="Stop from focus spread" startsOpen={spreadAsked}>
      <SpreadPanel unit={unit} />
    </Disclosure>
  );
  return (
    <>
      {depthAsked && depth}
      {spreadAsked && spread}
      {gate.camera?.kind === "roll" && catalogue?.length > 0 && (
        <LineUpCard gate={gate} lenses={catalogue} chosenId={lens?.catalogueId} onPick={chooseLens} />
      )}
      <FramesCard address={address} gate={gate} lens={lens} />
      <Disclosure title="Aperture and close focus">
        <AperturePanel gate={gate} />
        <CloseFocusPanel gate={gate} lens={lens} unit={unit} />
      </Disclosure>
      {!depthAsked && depth}
      {!spreadAsked && gate.takesViewLenses && spread}
      <Disclosure title="What it takes in">
        <ScenePanel gate={gate} lens={straightLens} />
      </Disclosure>
      {hasMovements && (
        <Disclosure title="Coverage and movements">
          <CoveragePanel gate={gate} lens={lens} unit={unit} circleField={circleField} onPick={chooseLens} />
        </Disclosure>
      )}
      <AddToSetButton gate={gate} lens={lens} />
      <ViewfinderButton params={straightLens && viewfinderParams(gate, lens)} />
    </>
  );
}

export default function LensDetails({ address, choice }) {
  return (
    <PanelInputs address={address}>
      <Details address={address} choice={choice} />
    </PanelInputs>
  );
}
