import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { installation } from "#device/installation";
import AppShell from "#navigation/AppShell";
import { memoryStorage } from "../fakes/memoryStorage";

const CONTROL_ROLES = /^(button|radio|tab|checkbox|switch)$/;

/** Lets deferred code load and writes land. */
const settle = () => act(async () => {});

/** Starts the real app at an address, as a link on a phone would. `devices` add to, or replace, the default fakes. */
export async function openApp(address = "/", { stored, ...extraDevices } = {}) {
  const devices = {
    storage: memoryStorage(stored),
    haptics: { light: jest.fn(), medium: jest.fn() },
    installation,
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
