import ScreenFrame from "../../components/ScreenFrame";
import ScrollPage from "../../components/ScrollPage";
import BellowsResult from "./BellowsResult";
import DrawCard from "./DrawCard";
import MeteringCard from "./MeteringCard";
import { useShot } from "./useShot";

export default function BellowsScreen({ route }) {
  const shot = useShot(route.params);
  return (
    <ScreenFrame title="Bellows Extension">
      <ScrollPage answer={<BellowsResult shot={shot} />}>
        <DrawCard shot={shot} />
        <MeteringCard shot={shot} />
      </ScrollPage>
    </ScreenFrame>
  );
}
