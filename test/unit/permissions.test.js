import { execFileSync } from "node:child_process";

const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
const run = (script, ...args) =>
  JSON.parse(execFileSync(process.execPath, [require.resolve(script), ...args, "--json"], { env }));

let native;
beforeAll(() => {
  native = run("expo/bin/cli", "config", "--type", "introspect")._internal.modResults;
});

test("iOS asks only for the camera, adding photos and location while in use", () => {
  const asked = Object.keys(native.ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));
  expect(asked.sort()).toEqual([
    "NSCameraUsageDescription",
    "NSLocationWhenInUseUsageDescription",
    "NSPhotoLibraryAddUsageDescription",
  ]);
});

test("Android asks for the same, and drops what the libraries would add", () => {
  const named = (removed) =>
    native.android.manifest.manifest["uses-permission"]
      .filter(({ $ }) => ($["tools:node"] === "remove") === removed)
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""))
      .sort();
  // The user is asked about neither INTERNET, which a development build needs, nor VIBRATE.
  expect(named(false)).toEqual([
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "CAMERA",
    "INTERNET",
    "VIBRATE",
    "WRITE_EXTERNAL_STORAGE",
  ]);
  expect(named(true)).toEqual(
    expect.arrayContaining(["ACTIVITY_RECOGNITION", "READ_EXTERNAL_STORAGE", "READ_MEDIA_VISUAL_USER_SELECTED"]),
  );
});

test.each(["android", "apple"])("the patched camera is built from source for %s", (platform) => {
  expect(run("expo/bin/autolinking", "resolve", "--platform", platform).configuration.buildFromSource).toEqual([
    "expo-camera",
  ]);
});
