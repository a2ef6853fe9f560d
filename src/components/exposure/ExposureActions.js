import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import ActionBar from "#components/ActionBar";
import Button from "#components/Button";
import NewSheetModal from "#components/sheets/NewSheetModal";
import { sheetOfExposure, timerParamsOf } from "#photography/sheets/exposed";

/** The next steps for what workOut gives. */
export default function ExposureActions({ worked }) {
  const navigation = useNavigation();
  const [noting, setNoting] = useState(false);
  const known = sheetOfExposure(worked);
  return (
    <ActionBar>
      <Button
        title="Start timer"
        className="grow px-2"
        disabled={!known.exposedS}
        onPress={() => navigation.navigate("Timer", timerParamsOf(worked))}
      />
      <Button
        variant="tinted"
        title="Note this sheet"
        className="grow px-2"
        disabled={Boolean(worked.fault) || !(known.meteredS || known.bellowsFactor)}
        onPress={() => setNoting(true)}
      />
      {noting && <NewSheetModal known={known} onClose={() => setNoting(false)} />}
    </ActionBar>
  );
}
