import { act, fireEvent } from "@testing-library/react-native";
import { control } from "./driveApp";
import { setAppState } from "./driveCamera";

/** Time passes behind a locked screen, where no JavaScript runs. */
export async function lockFor({ clock }, seconds) {
  await setAppState("background");
  clock.advance(seconds * 1000);
  await setAppState("active");
}

export const holdToEnd = () => act(async () => fireEvent(control("Hold to end"), "longPress"));
