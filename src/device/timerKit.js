// Every device that the timer needs, behind one import() that keeps them all out of start-up.
export { alarms } from "./timer/alarms";
export { keepAwake } from "./timer/keepAwake";
export { sound } from "./timer/sound";
