import { CAMERAS } from "./cameras";
import { FORMAT_GROUPS, FORMATS } from "./formats";
import { gateOf } from "./gates";
import { areaText } from "./words";

const CAMERA_SECTIONS = { roll: "Roll-film cameras", view: "View cameras" };

const NICKNAMES = new Map(
  Object.entries({
    "35mm": "135 full frame 24x36 36x24",
    xpan: "panoramic 24x65 65x24",
    "6x4.5": "645 6x45",
    "6x6": "66 square",
    "6x7": "67",
    "6x8": "68",
    "6x9": "69",
    "6x12": "612 panoramic",
    "6x17": "617 panoramic",
    "6x24": "624 panoramic",
    "54x40": "Phase One IQ3 IQ4 Hasselblad H6D",
    "44x33": "Fujifilm GFX Hasselblad X1D X2D 907X CFV Pentax 645D 645Z",
    "aps-c": "Fujifilm X-T5 X-H2 X100 Nikon DX Sony",
    "four-thirds": "Micro MFT M43 Olympus Lumix",
    "hasselblad-v": "500cm 501cm 503cw swc",
    "pentax-67": "67ii",
    "mamiya-7": "7ii",
  }),
);

export const gateOptionId = ({ formatId, cameraId }) => (cameraId ? `camera:${cameraId}` : `format:${formatId}`);

export function gateDetailText(gate) {
  if (!gate.camera) return areaText(gate);
  return `${gate.formatName} · ${gate.camera.maxDrawMm ? `about ${gate.camera.maxDrawMm} mm of bellows` : areaText(gate)}`;
}

function optionOf(gate, section) {
  // Britain says 5×4 for 4×5.
  const turned = gate.formatName.replace(/([\d.]+)×([\d.]+)/, "$2×$1");
  const names = [
    gate.name,
    gate.formatName,
    turned,
    NICKNAMES.get(gate.formatId),
    NICKNAMES.get(gate.cameraId),
    section,
  ];
  return {
    id: gateOptionId(gate),
    title: gate.name,
    subtitle: gateDetailText(gate),
    keywords: names.join(" ").replace(/ in\b/g, " inches"),
    section,
    gate,
  };
}

/** Formats, and cameras if wanted, as a picker lists them. */
export function gateOptions(customFormats, withCameras) {
  const formatOption =
    (section) =>
    ({ id }) =>
      optionOf(gateOf({ formatId: id }, customFormats), section);
  const groupOptions = (...groups) =>
    groups.flatMap((group) =>
      FORMATS.filter((format) => format.group === group).map(formatOption(FORMAT_GROUPS[group])),
    );
  return [
    ...customFormats.map(formatOption("Your formats")),
    ...groupOptions("medium", "large", "35mm"),
    ...(withCameras ? CAMERAS : []).map(({ id, formatId, kind }) =>
      optionOf(gateOf({ formatId, cameraId: id }), CAMERA_SECTIONS[kind]),
    ),
    ...groupOptions("sensor", "instant", "back"),
  ];
}
