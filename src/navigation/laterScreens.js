// One import() for all of them: on web, code that two lazy chunks share is moved into start-up.
export { default as Bellows } from "#screens/bellows/BellowsScreen";
export { default as Developer } from "#screens/developer/DeveloperScreen";
export { default as LensSet } from "#screens/lensSets/LensSetScreen";
export { default as LensSets } from "#screens/lensSets/LensSetsScreen";
export { default as FilmProfiles } from "#screens/reciprocity/FilmProfilesScreen";
export { default as Reciprocity } from "#screens/reciprocity/ReciprocityScreen";
export { default as Settings } from "#screens/settings/SettingsScreen";
export { default as Sheets } from "#screens/sheets/SheetsScreen";
export { default as DevProfiles } from "#screens/time/DevProfilesScreen";
export { default as Time } from "#screens/time/TimeScreen";
export { default as TimerCompanion } from "#screens/timer/TimerCompanion";
export { default as Timer } from "#screens/timer/TimerScreen";
