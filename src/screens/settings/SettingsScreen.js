import Card from "#components/Card";
import GateRow from "#components/GateRow";
import ScreenFrame from "#components/ScreenFrame";
import ScrollPage from "#components/ScrollPage";
import StorageNotice from "#components/StorageNotice";
import { useDefaultGate } from "#hooks/useGate";
import { useApply } from "#hooks/useSaved";
import { chooseDefaultFormat } from "#photography/gear/formatChanges";
import AboutCard from "./AboutCard";
import BackupCard from "./BackupCard";
import CameraCards from "./CameraCards";
import CustomFormats from "./CustomFormats";
import InstallRow from "./InstallRow";

export default function SettingsScreen() {
  const apply = useApply();
  const defaultGate = useDefaultGate();
  return (
    <ScreenFrame title="Settings">
      <ScrollPage>
        <StorageNotice />
        <Card title="Formats">
          <GateRow
            formatsOnly
            purpose="Default format"
            gate={defaultGate}
            inset
            onPick={({ formatId }) => apply(chooseDefaultFormat(formatId))}
          />
          <CustomFormats />
        </Card>
        <CameraCards />
        <BackupCard />
        <InstallRow />
        <AboutCard />
      </ScrollPage>
    </ScreenFrame>
  );
}
