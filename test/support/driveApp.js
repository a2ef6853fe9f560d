import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { installation } from "#device/installation";
import AppShell from "#navigation/AppShell";
import { onDemand } from "#utils/onDemand";
import { fakeClock } from "../fakes/fakeClock";
import { fakeFiles } from "../fakes/fakeFiles";
import { fakeTimerKit } from "../fakes/fakeTimerKit";
import { memoryStorage } from "../fakes/memoryStorage";

const CONTROL_ROLES = /^(button|radio|tab|checkbox|switch)$/;

/** Lets deferred code load and writes land. */
const settle = () => act(async () => {});

/** Starts the real app at an address, as a link on a phone would. `devices` add to, or replace, the default fakes. */
export async function openApp(address = "/", { stored, ...extraDevices } = {}) {
  const devices = {
    storage: memoryStorage(stored),
    clock: fakeClock(),
    files: fakeFiles(),
    phoneKind: "test phone",
    haptics: { light: jest.fn(), medium: jest.fn() },
    installation,
    timerKit: onDemand(async () => fakeTimerKit()),
    ...extraDevices,
  };
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue(`swingback:/${address}`);
  render(<AppShell devices={devices} />);
  await settle();
  await screen.findAllByRole("button");
  return devices;
}

/** Closes the app and starts it again on the same devices. */
export async function restartApp(address, devices) {
  await settle();
  screen.unmount();
  return openApp(address, devices);
}

/** The control with this name. The last is the topmost, when a sheet is open. */
export const control = (name) => screen.getAllByRole(CONTROL_ROLES, { name }).at(-1);

export const tap = (name) => act(async () => fireEvent.press(control(name)));

export const field = (label) => screen.getAllByLabelText(label).findLast(({ type: host }) => host === "TextInput");

export const type = (label, text) => act(async () => fireEvent.changeText(field(label), text));

const textOf = (node) => (typeof node === "string" ? node : node.children.map(textOf).join(""));

/** The text of each result with this testID. */
export const results = (testID) => screen.queryAllByTestId(testID).map(textOf);

/** The text of a result, or undefined when none is shown. */
export const result = (testID) => results(testID)[0];

/** Opens a picker, searches it, and taps a row. */
export async function pick(opener, query, row) {
  await tap(opener);
  await type("Search", query);
  await tap(row);
}

// What a decimal pad has, in one region or another. The app's other keyboards have every character.
const DECIMAL_KEYS = /^[\d.,]*$/;

/** Types as a finger must: key by key, and only what the field's keyboard has, asking for more keys if it offers them. */
export async function keyIn(label, text) {
  await act(async () => fireEvent(field(label), "focus"));
  const lacksKeys = () => field(label).props.keyboardType === "decimal-pad" && !DECIMAL_KEYS.test(text);
  if (lacksKeys()) await tap("More keys");
  expect(lacksKeys()).toBe(false);
  await type(label, "");
  for (const key of text) await type(label, field(label).props.value + key);
  await act(async () => ["focus", "blur"].forEach((event) => fireEvent(field(label), event)));
}
