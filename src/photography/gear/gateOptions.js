import { CAMERAS } from "./cameras";
import { FORMAT_GROUPS, FORMATS } from "./formats";
import { gateOf } from "./gates";
import { areaText, mmText } from "./words";

const CAMERA_SECTIONS = { roll: "Roll-film cameras", view: "View cameras" };

export const gateOptionId = ({ formatId, cameraId }) => (cameraId ? `camera:${cameraId}` : `format:${formatId}`);

export function gateDetailText(gate) {
  const { camera, formatName } = gate;
  if (!camera) return areaText(gate);
  if (camera.maxDrawMm) return `${formatName} · about ${mmText(camera.maxDrawMm)} of bellows`;
  return `${formatName} · ${camera.kind === "view" ? "bellows length unknown" : areaText(gate)}`;
}

function optionOf(gate, section, otherNamesOf) {
  const { aliases, words = [] } = otherNamesOf?.(gate) ?? {};
  // Britain says 5×4 for 4×5.
  const turned = gate.formatName.replace(/([\d.¼]+)×([\d.¼]+)/, "$2×$1");
  return {
    id: gateOptionId(gate),
    title: gate.name,
    subtitle: gateDetailText(gate),
    keywords: [gate.name, gate.formatName, turned, ...words, section].join(" | ").replace(/ in\b/g, " inches"),
    aliases,
    section,
    gate,
  };
}

/** Formats, and cameras if wanted, as a picker lists them. With `otherNamesOf`, they are found by those names too. */
export function gateOptions(customFormats, withCameras, otherNamesOf) {
  const option = (choice, section) => optionOf(gateOf(choice, customFormats), section, otherNamesOf);
  const groupOptions = (...groups) =>
    groups.flatMap((group) =>
      FORMATS.flatMap((format) =>
        format.group === group ? option({ formatId: format.id }, FORMAT_GROUPS[group]) : [],
      ),
    );
  return [
    ...customFormats.map(({ id }) => option({ formatId: id }, "Your formats")),
    ...groupOptions("medium", "large", "35mm"),
    ...(withCameras ? CAMERAS : []).map(({ id, formatId, kind }) =>
      option({ formatId, cameraId: id }, CAMERA_SECTIONS[kind]),
    ),
    ...groupOptions("sensor", "instant", "back"),
  ];
}
