import { useEffect, useState } from "react";
import { useLengthInput } from "#hooks/useLengthInput";
import { useMeteredTime } from "#hooks/useMeteredTime";
import { useApply, useSaved } from "#hooks/useSaved";
import { useServices } from "#hooks/useServices";
import { bellowsDraw } from "#photography/exposure/bellows";
import { currentExposure, rememberBellows } from "#photography/exposure/changes";
import { METERED_LIMITS, readFilter } from "#photography/exposure/inputs";
import { readExtension, readFocal } from "#photography/gear/lengths";
import { paramText } from "#utils/addressParams";

// An address gives millimetres, whichever unit the field was left in.
function startingLength(read, param, lastMm, unit) {
  const text = paramText(param);
  const mm = text === undefined ? lastMm : read(text).value;
  if (mm) return { mm, unit };
  return text ? { text, unit: "mm" } : { text: "", unit };
}

/** From the address, else the last visit. An address with a length in it starts a new exposure. */
function startingInputs(state, { focal, extension, time } = {}) {
  const { focalMm, lensId, focalUnit, extensionUnit, filterUnit } = state.settings.lastBellows;
  const resumed = focal == null && extension == null;
  const exposure = resumed ? currentExposure(state) : null;
  return {
    lensId: resumed ? lensId : undefined,
    focal: startingLength(readFocal, focal, focalMm, focalUnit),
    extension: startingLength(readExtension, extension, exposure?.extensionMm, extensionUnit),
    time: paramText(time) ?? exposure?.time,
    filter: { text: exposure?.filter ?? "", unit: filterUnit },
  };
}

function useFilterInput(initial) {
  const [text, type] = useState(initial.text);
  const [unit, switchUnit] = useState(initial.unit);
  return { ...readFilter(text, unit), text, unit, type, switchUnit };
}

function useLensInput(start) {
  const [lensId, setLensId] = useState(start.lensId);
  const focal = useLengthInput(readFocal, start.focal);
  const { value: focalMm, fill, type } = focal;
  // A lens that has been given another focal length since is no longer the one in the field.
  const savedLens = useSaved(({ lenses }) =>
    lenses.find((lens) => lens.id === lensId && [lens.focalMm, lens.zoomMaxMm].includes(focalMm)),
  );
  return {
    lens: focalMm ? { ...savedLens, focalMm } : null,
    focal: {
      ...focal,
      type: (text) => {
        setLensId(undefined);
        type(text);
      },
    },
    chooseLens: (chosen) => {
      setLensId(chosen.lensId);
      fill(chosen.focalMm);
    },
  };
}

const validText = ({ value, text }) => (value ? text : undefined);

function useRemembering({ lens, focal, extension, time, filter, carriedS }) {
  const apply = useApply();
  useEffect(() => {
    apply(
      rememberBellows(
        {
          focalMm: lens?.focalMm,
          lensId: lens?.id,
          focalUnit: focal.unit,
          extensionUnit: extension.unit,
          filterUnit: filter.unit,
        },
        { extensionMm: extension.value, time: validText(time), filter: validText(filter), correctedS: carriedS },
      ),
    );
  }, [apply, lens, focal.unit, extension.unit, extension.value, time, filter, carriedS]);
}

/** The inputs of one close-up and what follows from them. `carriedS` is its time, where Reciprocity can take it. */
export function useExposure(params) {
  const { saved } = useServices();
  const [start] = useState(() => startingInputs(saved.getState(), params));
  const { lens, focal, chooseLens } = useLensInput(start);
  const extension = useLengthInput(readExtension, start.extension);
  const time = useMeteredTime(start.time);
  const filter = useFilterInput(start.filter);

  const draw = lens && extension.value ? bellowsDraw(lens, extension.value) : null;
  const factor = draw?.factor && !filter.error ? draw.factor * (filter.value ?? 1) : undefined;
  const correctedS = factor && time.value && factor * time.value;
  const carriedS = correctedS <= METERED_LIMITS.max ? correctedS : undefined;

  const exposure = { lens, focal, chooseLens, extension, time, filter, draw, factor, correctedS, carriedS };
  useRemembering(exposure);
  return exposure;
}
