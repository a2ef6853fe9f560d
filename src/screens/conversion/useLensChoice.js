import { useEffect, useState } from "react";
import { useCatalogueLenses } from "#hooks/useCatalogueLenses";
import { useDefaultGate, useGate } from "#hooks/useGate";
import { useLengthInput } from "#hooks/useLengthInput";
import { useApply } from "#hooks/useSaved";
import { useServices } from "#hooks/useServices";
import { choiceInAddress, choiceOf } from "#photography/gear/gates";
import { readFocal } from "#photography/gear/lengths";
import { standardFocalFor } from "#photography/optics/usualFocals";
import { paramText } from "#utils/addressParams";
import { editSettings } from "#utils/changes";

function startingFocal(typed, last, gate) {
  if (typed === undefined) return { mm: last?.focalMm ?? standardFocalFor(gate), unit: last?.unit ?? "mm" };
  const { value } = readFocal(typed);
  return value ? { mm: value, unit: "mm" } : { text: typed, unit: "mm" };
}

/** The gate and lens being converted: from the address, else the last visit, else the default format. */
export function useLensChoice(params) {
  const { saved } = useServices();
  const apply = useApply();
  const defaultGate = useDefaultGate();
  const [last] = useState(() => (params?.format == null ? saved.getState().settings.lastConversion : null));
  const [choice, setChoice] = useState(choiceInAddress(params) ?? last ?? defaultGate);
  const [lensId, setLensId] = useState(params?.focal == null ? last?.lensId : undefined);
  const gate = useGate(choice);
  const focal = useLengthInput(readFocal, () => startingFocal(paramText(params?.focal), last, gate ?? defaultGate));
  const { value: focalMm, unit, fill, type } = focal;

  const catalogue = useCatalogueLenses(gate && (gate.camera || lensId) ? gate : null);
  // A remembered zoom or fisheye must not read as a plain lens while the catalogue loads.
  const waiting = Boolean(lensId) && !catalogue;
  const lens = gate && focalMm && !waiting ? (catalogue?.find(({ id }) => id === lensId) ?? { focalMm }) : null;

  useEffect(() => {
    if (gate) apply(editSettings({ lastConversion: { ...choiceOf(gate), focalMm, unit, lensId } }));
  }, [apply, gate, focalMm, unit, lensId]);

  return {
    gate,
    lens,
    focal,
    catalogue,
    chooseGate: setChoice,
    chooseLens: (chosen) => {
      setLensId(chosen.id);
      fill(chosen.focalMm);
    },
    typeFocal: (text) => {
      setLensId(undefined);
      type(text);
    },
  };
}
