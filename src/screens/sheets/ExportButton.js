import HeaderButton from "#components/HeaderButton";
import { useSaved, useStorageTrouble } from "#hooks/useSaved";
import { useDevices, useNotify } from "#hooks/useServices";
import { sheetsCsv } from "#photography/sheets/csv";
import { dayStamp } from "#utils/timeText";

export default function ExportButton() {
  const { files, clock } = useDevices();
  const notify = useNotify();
  const sheets = useSaved((state) => state.sheets);
  const trouble = useStorageTrouble("sheets");

  function share() {
    if (trouble) return notify(`Not exported. ${trouble.title}.`);
    return files
      .share({ name: `swingback-sheets-${dayStamp(clock.now())}.csv`, mimeType: "text/csv", text: sheetsCsv(sheets) })
      .catch(() => notify("The file could not be made. Free some space, and try again."));
  }

  return (
    <HeaderButton
      title="Export"
      accessibilityHint="Every sheet, as a CSV file"
      disabled={!sheets.length}
      onPress={share}
    />
  );
}
