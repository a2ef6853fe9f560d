import { configure } from "@testing-library/react-native";
import "react-native-gesture-handler/jestSetup";
import { readFileSync } from "node:fs";
import { FlatList } from "react-native";
import { registerCSS, setupAllComponents } from "react-native-css-interop/test";
import "./seedProperties";

jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);
// With the icon font already there, icons do not redraw after a test has ended.
jest.mock("expo-font", () => ({ ...jest.requireActual("expo-font"), isLoaded: () => true }));

// With no layout a list has no more rows to draw, and its timer would only redraw it between a test's steps.
FlatList.defaultProps = { updateCellsBatchingPeriod: 2 ** 30 };

configure({ asyncUtilTimeout: 10000 });

// Classes go through nativewind's phone runtime, which Jest would otherwise skip, and which no browser test reaches.
beforeEach(() => {
  setupAllComponents();
  registerCSS(readFileSync("build/phone.css", "utf8"), { inlineRem: 16 });
});
