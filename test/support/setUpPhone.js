import { configure } from "@testing-library/react-native";
import "react-native-gesture-handler/jestSetup";
import "./seedProperties";

jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);
// With the icon font already there, icons do not redraw after a test has ended.
jest.mock("expo-font", () => ({ ...jest.requireActual("expo-font"), isLoaded: () => true }));

configure({ asyncUtilTimeout: 10000 });
