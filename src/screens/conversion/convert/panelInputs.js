import { createContext, useContext } from "react";
import UnitSegments from "#components/UnitSegments";
import { useResumed, useResumedField } from "#hooks/useResumed";
import { readAperture } from "#photography/gear/apertures";
import { lengthInput, readDistance, readExtension, readLength } from "#photography/gear/lengths";
import { magnificationAt, measuringHint, tooShortText } from "#photography/optics/closeFocus";
import { isMadeFor } from "#photography/optics/coverage";
import { panelsInAddress } from "#photography/optics/depthOfField";
import { entryInUnit } from "#photography/optics/lensChoice";
import { leftIn } from "#utils/changes";

// Panels share these inputs, so that nothing is typed twice. Each gives what it read, and the props of its `field`.

const PanelsContext = createContext(null);

/** Holds the panels' text, as it was left or as the address gives it. */
export function PanelInputs({ address, children }) {
  const resumed = useResumed("conversionPanels", (_, state) =>
    panelsInAddress(address, leftIn(state, "gear").distanceUnit),
  );
  return <PanelsContext value={resumed}>{children}</PanelsContext>;
}

function usePanelField(name) {
  const [left, edit] = useContext(PanelsContext);
  return [left[name], (next) => edit({ [name]: next })];
}

export function useAperture() {
  const [text, setText] = usePanelField("aperture");
  const { value, error, offers } = readAperture(text);
  return {
    fNumber: value,
    field: { label: "Aperture", unit: "f-number", value: text, error, offers, onChangeText: setText },
  };
}

export function useDistance(lens) {
  const [unit, setUnit] = useResumedField("gear", "distanceUnit");
  const [text, setText] = usePanelField("distance");
  const { value, error, offers } = readDistance(text, "Distance", unit);
  const tooClose = value <= lens?.focalMm;
  return {
    distanceMm: tooClose ? undefined : value,
    unit,
    field: {
      label: "Distance",
      hint: "From the lens to the subject.",
      value: text,
      error: tooClose ? "A lens cannot focus at or inside its own focal length." : error,
      offers,
      onChangeText: setText,
      beside: <UnitSegments label="Distance unit" units={["m", "ft"]} value={unit} onChange={setUnit} />,
    },
  };
}

/** A LengthField's input, which is converted whenever the focal length changes its unit. */
export function usePanelLength(name, read, mainUnit) {
  const [left, setLeft] = usePanelField(name);
  const entry = left.mainUnit === mainUnit ? left : entryInUnit(read, left, mainUnit);
  return lengthInput(read, entry, (next) => setLeft({ ...next, mainUnit }));
}

/** `magnification` is null until the lens is in focus at the extension typed. */
export function useExtension(lens, mainUnit) {
  const input = usePanelLength("extension", readExtension, mainUnit);
  const measured = Boolean(lens && input.value);
  const magnification = measured ? magnificationAt(lens, input.value) : null;
  const error = measured && magnification === null ? tooShortText(lens) : input.error;
  return {
    drawMm: input.value,
    magnification,
    field: { label: "Bellows extension", input, error, hint: measuringHint(lens) },
  };
}

const withCircle = (lens, circleMm) => ({
  ...lens,
  circleMm,
  ...(lens.catalogueId && { edited: [...new Set([...(lens.edited ?? []), "circleMm"])] }),
});

/** The `lens` with the circle that was typed for it. There is no `field` for a lens that has a circle of its own. */
export function useTypedCircle(lens, gate) {
  const [left, setLeft] = usePanelField("circle");
  if (!lens || lens.circleMm || isMadeFor(lens, gate)) return { lens };
  const key = lens.id ?? String(lens.focalMm);
  const text = left?.lens === key ? left.text : "";
  const { value, error, offers } = readLength(text, "Image circle");
  const onChangeText = (typed) => setLeft({ lens: key, text: typed });
  return {
    lens: value ? withCircle(lens, value) : lens,
    field: { label: "Image circle", unit: "mm", value: text, error, offers, onChangeText },
  };
}
