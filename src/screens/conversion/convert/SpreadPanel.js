import LengthField from "#components/LengthField";
import { dialText, readSpread, stopForSpread, stopText } from "#photography/optics/depthOfField";
import PanelAnswer from "./PanelAnswer";
import { usePanelLength } from "./panelInputs";

export default function SpreadPanel({ unit }) {
  const spread = usePanelLength("spread", readSpread, unit);
  const fNumber = spread.value && stopForSpread(spread.value);
  return (
    <>
      <PanelAnswer
        testID="spread-stop"
        lead="The sharpest stop"
        value={fNumber && stopText(fNumber)}
        note={
          fNumber
            ? `Set ${dialText(fNumber)} on the dial, and focus halfway between the two marks.`
            : "Hansma’s rule, for any lens and format."
        }
      />
      <LengthField
        label="Focus spread"
        input={spread}
        hint="How far the standard moves on the rail, from the farthest thing in focus to the nearest."
      />
    </>
  );
}
