import { DARKROOM_DATA } from "./darkroom/records";
import { EXPOSURE_DATA } from "./exposure/records";
import { FRAMING_DATA } from "./framing/records";
import { GEAR_DATA } from "./gear/records";
import { NEGATIVE_DATA } from "./negative/records";
import { OPTICS_DATA } from "./optics/records";
import { SHEETS_DATA } from "./sheets/records";
import { TIMER_DATA } from "./timer/records";

// Each subject says what it stores. docs/storage.md explains the parts.
const SUBJECTS = [
  GEAR_DATA,
  OPTICS_DATA,
  EXPOSURE_DATA,
  FRAMING_DATA,
  DARKROOM_DATA,
  TIMER_DATA,
  SHEETS_DATA,
  NEGATIVE_DATA,
];

const gathered = (part) => Object.assign({}, ...SUBJECTS.map((subject) => subject[part]));

export const STORED_DATA = {
  version: 2,
  migrations: { 1: async (context) => (await import("./format1")).fromFormat1(context) },
  collections: gathered("collections"),
  settings: gathered("settings"),
  phone: gathered("phone"),
  tools: gathered("tools"),
};
