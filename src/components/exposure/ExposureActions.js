import { useNavigation } from "@react-navigation/native";
import ActionBar from "#components/ActionBar";
import Button from "#components/Button";
import { exposureFacts } from "#photography/exposure/exposure";

/** The next steps for what workOut gives. */
export default function ExposureActions({ worked }) {
  const navigation = useNavigation();
  const { correctedS, filmName, lensName } = exposureFacts(worked);
  return (
    <ActionBar>
      <Button
        title="Start timer"
        className="grow"
        disabled={!correctedS}
        onPress={() =>
          navigation.navigate("Timer", { seconds: String(correctedS), title: filmName ?? lensName ?? "Exposure" })
        }
      />
    </ActionBar>
  );
}
