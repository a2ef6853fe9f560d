export const REAR_CAMERA_NAMES = { ultraWide: "Ultra-wide", main: "Main", telephoto: "Telephoto" };
