import { useState } from "react";
import ActionBar from "#components/ActionBar";
import Button from "#components/Button";
import EmptyState from "#components/EmptyState";
import ScreenFrame from "#components/ScreenFrame";
import ScrollPage from "#components/ScrollPage";
import NewSheetModal from "#components/sheets/NewSheetModal";
import { useSaved } from "#hooks/useSaved";
import ExportButton from "./ExportButton";
import Notebook from "./Notebook";

export default function SheetsScreen() {
  const hasSheets = useSaved((state) => state.sheets.length > 0);
  const [noting, setNoting] = useState(false);
  return (
    <ScreenFrame title="Sheets" action={<ExportButton />}>
      {hasSheets ? (
        <Notebook />
      ) : (
        <ScrollPage>
          <EmptyState
            of="sheets"
            icon="sheets"
            tone="teal"
            title="No sheets yet"
            message="Tap Note this sheet on an exposure, or note a sheet or a roll here. It waits with its N until you develop it."
          />
        </ScrollPage>
      )}
      <ActionBar>
        <Button icon="add" title="Note a sheet" className="grow" onPress={() => setNoting(true)} />
      </ActionBar>
      {noting && <NewSheetModal onClose={() => setNoting(false)} />}
    </ScreenFrame>
  );
}
