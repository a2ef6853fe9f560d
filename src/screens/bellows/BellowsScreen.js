import ScreenFrame from "#components/ScreenFrame";
import ScrollPage from "#components/ScrollPage";
import BellowsResult from "./BellowsResult";
import DrawCard from "./DrawCard";
import MeteringCard from "./MeteringCard";
import { useExposure } from "./useExposure";

export default function BellowsScreen({ route }) {
  const exposure = useExposure(route.params);
  return (
    <ScreenFrame title="Bellows Extension">
      <ScrollPage answer={<BellowsResult exposure={exposure} />}>
        <DrawCard exposure={exposure} />
        <MeteringCard exposure={exposure} />
      </ScrollPage>
    </ScreenFrame>
  );
}
