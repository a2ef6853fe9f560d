import { useSyncExternalStore } from "react";
import Button from "#components/Button";
import Card from "#components/Card";
import IconButton from "#components/IconButton";
import ListRow from "#components/ListRow";
import { useResumedField } from "#hooks/useResumed";
import { useApply, useSaved } from "#hooks/useSaved";
import { useDevices } from "#hooks/useServices";
import { dropBatch, finishBatch, hasDeveloped, unmarkedBatches } from "#photography/sheets/batches";
import { developmentLine, groupTitle, markTitle } from "#photography/sheets/words";
import { storedTimer } from "#photography/timer/records";
import { everySecond } from "#utils/everySecond";

/** Offers to mark what the timer has developed, also after that timer has been put away or replaced. */
export default function UnmarkedBatches() {
  const { clock } = useDevices();
  const apply = useApply();
  const [unit] = useResumedField("adjust", "temperatureUnit");
  const sheets = useSaved((state) => state.sheets);
  const batches = useSaved((state) => state.phone.batches);
  const timer = useSaved(storedTimer);
  const developed = useSyncExternalStore(everySecond, () => hasDeveloped(timer, clock.now()));
  return unmarkedBatches(batches, sheets, developed ? timer : null).map((batch) => (
    <Card key={batch.id} className="mb-3 gap-2 pt-3">
      <ListRow title={`Timed: ${groupTitle(batch.sheets[0])}`} subtitle={developmentLine(batch.run, unit)}>
        <IconButton icon="close" tone="muted" label="Leave them waiting" onPress={() => apply(dropBatch(batch.id))} />
      </ListRow>
      <Button
        variant="tinted"
        icon="checkmark"
        title={markTitle(batch.sheets)}
        onPress={() => apply(finishBatch(batch), "Marked developed")}
      />
    </Card>
  ));
}
