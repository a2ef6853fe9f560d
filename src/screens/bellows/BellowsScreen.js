import ExposureActions from "#components/exposure/ExposureActions";
import LapseCard from "#components/exposure/LapseCard";
import ScreenFrame from "#components/ScreenFrame";
import ScrollPage from "#components/ScrollPage";
import { useExposure, useExposureGear } from "#hooks/useExposure";
import { workOut } from "#photography/exposure/exposure";
import BellowsResult from "./BellowsResult";
import DrawCard from "./DrawCard";
import MeteringCard from "./MeteringCard";

export default function BellowsScreen({ route }) {
  const { exposure, begun, edit, handOver, revive } = useExposure("bellows", route.params);
  const gear = useExposureGear(exposure.lensId, exposure.focal.mm);
  const worked = workOut(exposure, gear);
  return (
    <ScreenFrame title="Bellows Extension">
      <ScrollPage answer={<BellowsResult worked={worked} />}>
        {revive && <LapseCard onRevive={revive} />}
        <DrawCard exposure={exposure} worked={worked} savedLens={gear.lens} gate={gear.gate} onEdit={edit} />
        <MeteringCard exposure={exposure} begun={begun} worked={worked} onEdit={edit} onHandOver={handOver} />
      </ScrollPage>
      {begun && <ExposureActions worked={worked} />}
    </ScreenFrame>
  );
}
