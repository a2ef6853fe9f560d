// One import() for both: on web, code that two lazy chunks share is moved into start-up.
export { default as TimerCompanion } from "#screens/timer/TimerCompanion";
export { default as TimerScreen } from "#screens/timer/TimerScreen";
