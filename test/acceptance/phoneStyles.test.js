import { act, screen } from "@testing-library/react-native";
import { colorScheme } from "nativewind";
import { StyleSheet } from "react-native";
import { control, openApp, tap } from "../support/driveApp";

const styleOf = (element) => StyleSheet.flatten(element.props.style);

afterEach(() => act(async () => colorScheme.set("light")));

test("tokens reach a phone's views, and follow a choice and the appearance", async () => {
  await openApp("/conversion?format=4x5&focal=150");
  expect(styleOf(control("210 mm"))).toMatchObject({
    minHeight: 44,
    minWidth: 44,
    borderRadius: 12,
    backgroundColor: "rgba(240, 240, 245, 1)",
  });
  await tap("210 mm");
  expect(styleOf(control("210 mm")).backgroundColor).toBe("rgba(0, 92, 230, 1)");
  await act(async () => colorScheme.set("dark"));
  expect(styleOf(control("210 mm")).backgroundColor).toBe("rgba(108, 176, 255, 1)");
});

test("classes and inline styles combine on the headline", async () => {
  await openApp("/conversion?format=4x5&focal=150");
  expect(styleOf(screen.getByTestId("equivalent"))).toMatchObject({
    fontSize: 48,
    lineHeight: 54,
    fontWeight: "900",
    color: "#005CE6",
    fontVariant: ["tabular-nums"],
  });
});
