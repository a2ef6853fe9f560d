import { act, screen, within } from "@testing-library/react-native";
import { Modal, StyleSheet } from "react-native";
import * as gateIcon from "#components/GateIcon";
import * as conversion from "#photography/optics/conversion";
import { SAMPLE_KIT } from "../../dev/sampleData";
import { memoryStorage } from "../fakes/memoryStorage";
import { field, openApp, tap, type } from "../support/driveApp";

const modal = () => screen.UNSAFE_queryByType(Modal);
const pressSystemBack = () => act(async () => modal().props.onRequestClose());

test("the back button closes the top sheet, and asks before typed text is lost", async () => {
  await openApp("/lens-sets");
  await tap("New lens set");
  await type("Name", "Hills");
  await tap(/^Format or camera/);
  await pressSystemBack();
  expect(screen.queryByLabelText("Search")).toBeNull();
  await pressSystemBack();
  await tap("Keep editing");
  expect(field("Name")).toHaveDisplayValue("Hills");
  await pressSystemBack();
  await tap("Discard");
  expect(modal()).toBeNull();
});

test("screens and sheets are laid out left to right, whatever the phone's language", async () => {
  const directionAt = (node) => node && (StyleSheet.flatten(node.props.style)?.direction ?? directionAt(node.parent));
  await openApp("/lens-sets");
  expect(directionAt(screen.getByText("Lens Sets"))).toBe("ltr");
  await tap("New lens set");
  expect(directionAt(field("Name"))).toBe("ltr");
});

test("a failed write keeps the value, and its toast shows above a sheet", async () => {
  await openApp("/lens-set?id=field", {
    storage: { ...memoryStorage(SAMPLE_KIT), setItem: () => Promise.reject(new Error("full")) },
  });
  await tap("Rename");
  await type("Name", "Hills");
  await tap("Save");
  await tap("Rename");
  expect(field("Name")).toHaveDisplayValue("Hills");
  expect(within(modal()).getByText(/^Could not save/)).toBeOnTheScreen();
});

test("damaged storage is reported once, and the rest is there", async () => {
  await openApp("/", { stored: { ...SAMPLE_KIT, recipes: "[{", settings: "null" } });
  expect(screen.getAllByText(/could not be read/)).toHaveLength(1);
  expect(screen.getByText("2 sets, 5 lenses")).toBeOnTheScreen();
});

test.each([
  ["screen", conversion, "characterOf", () => {}],
  ["sheet", gateIcon, "default", () => tap(/^Format or camera/)],
])("a %s that fails to draw offers a way back", async (_, source, name, reachIt) => {
  const spies = [
    jest.spyOn(console, "error").mockImplementation(() => {}),
    jest.spyOn(source, name).mockImplementation(() => {
      throw new Error("broken");
    }),
  ];
  await openApp("/conversion");
  await reachIt();
  expect(screen.getByText("This screen could not be shown")).toBeOnTheScreen();
  await tap("Back to Home");
  expect(screen.getByText("Swingback")).toBeOnTheScreen();
  spies.forEach((spy) => spy.mockRestore());
});

test("the screens under test have been through React Compiler", () => {
  expect(String(gateIcon.default)).toMatch(/compilerRuntime/);
});
