import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppState, StyleSheet } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { onDemand } from "#utils/onDemand";
import { fakeCameraKit } from "../fakes/fakeCameraKit";
import { control, openApp, result } from "./driveApp";

export const STAGE = { width: 390, height: 600 };

/** Jest lays nothing out, so this gives a size to every view that useStageSize measures. */
export const layOut = (layout = STAGE) =>
  act(async () =>
    screen.root
      .findAll((node) => node.type === "View" && node.props.onLayout?.name === "measure")
      .forEach((node) => node.props.onLayout({ nativeEvent: { layout } })),
  );

export async function openCamera(address, { kit = fakeCameraKit(), ...options } = {}) {
  const devices = await openApp(address, { ...options, cameraKit: onDemand(async () => kit) });
  await layOut();
  return { ...devices, kit };
}

export const labels = () => ["format-label", "focal-label"].map(result);

export const styleOf = (testID) => StyleSheet.flatten(screen.getByTestId(testID).props.style);

/** The rotation of the nearest turned view around an element. */
export const turnOf = (node) => StyleSheet.flatten(node.props.style)?.transform?.[0].rotate ?? turnOf(node.parent);

export const hold = (name) => act(async () => fireEvent(control(name), "longPress"));

export function pressShutter(times = 1) {
  const shutter = control("Shutter");
  return act(async () => Array.from({ length: times }, () => fireEvent.press(shutter)));
}

/** One step, such as "onUpdate" or "onEnd", of the screen's "Pinch", "Pan" or "Tap", unless that is switched off. */
export const gesture = (kind, step, event) =>
  act(async () => {
    const { config, handlers } = screen
      .UNSAFE_getAllByType(GestureDetector)
      .flatMap(({ props }) => props.gesture.toGestureArray())
      .findLast(({ handlerName }) => handlerName.startsWith(kind));
    if (config.enabled !== false) handlers[step](event, true);
  });

export async function pinch(scale) {
  await gesture("Pinch", "onUpdate", { scale });
  await gesture("Pinch", "onEnd", { scale });
}

export const setAppState = (state) =>
  act(async () => {
    AppState.currentState = state;
    const { calls, results } = AppState.addEventListener.mock;
    calls
      .filter((_, index) => !results[index].value.remove.mock.calls.length)
      .forEach(([, listener]) => listener(state));
  });

/** Storage holding these sets, each written as [formatId, lenses, other fields]. A lens may be just its focal length. */
export const storedSets = (sets) => ({
  lensSets: Object.entries(sets).map(([id, [formatId, , fields]], order) => ({
    id,
    name: id,
    formatId,
    order,
    ...fields,
  })),
  lenses: Object.entries(sets).flatMap(([setId, [, lenses]]) =>
    lenses.map((lens, order) => ({
      id: `${setId}-${order}`,
      setId,
      order,
      ...(lens.focalMm ? lens : { focalMm: lens }),
    })),
  ),
});
