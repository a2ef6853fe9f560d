import { execFileSync } from "node:child_process";

const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
const run = (script, ...args) =>
  JSON.parse(execFileSync(process.execPath, [require.resolve(script), ...args, "--json"], { env }));

let config, native;
beforeAll(() => {
  config = run("expo/bin/cli", "config", "--type", "introspect");
  native = config._internal.modResults;
});

test("iOS explains all that the App Store finds in the libraries, and has no microphone or constant location", () => {
  const asked = Object.keys(native.ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));
  expect(asked.sort()).toEqual([
    "NSCameraUsageDescription",
    "NSLocationWhenInUseUsageDescription",
    "NSMotionUsageDescription",
    "NSPhotoLibraryAddUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]);
  asked.forEach((key) => expect(native.ios.infoPlist[key]).toContain("Swingback"));
});

test("iOS has a scene lifecycle, backs up saved data, and declares its build and its encryption", () => {
  expect(native.ios.infoPlist).toMatchObject({
    UIApplicationSceneManifest: { UISceneConfigurations: expect.any(Object) },
    RCTAsyncStorageExcludeFromBackup: false,
    ITSAppUsesNonExemptEncryption: false,
    CFBundleVersion: String(config.android.versionCode),
  });
});

test("an iPad's screen does not turn upside down, which its camera's frames would not follow", () => {
  expect(native.ios.infoPlist["UISupportedInterfaceOrientations~ipad"]).toEqual(["UIInterfaceOrientationPortrait"]);
});

test("iOS has no push entitlement and nothing runs in the background", () => {
  expect(native.ios.entitlements).toEqual({});
  expect(native.ios.infoPlist.UIBackgroundModes).toBeUndefined();
});

test("Android does not mirror the app", () => {
  expect(native.android.manifest.manifest.application[0].$["android:supportsRtl"]).toBe("false");
});

test("Android has room for several times the largest backup", () => {
  expect(native.android.gradleProperties).toContainEqual({
    type: "property",
    key: "AsyncStorage_db_size_in_MB",
    value: "100",
  });
});

test("Android asks for the camera, adding photos, location and exact alarms, and drops what the libraries would add", () => {
  const named = (removed) =>
    native.android.manifest.manifest["uses-permission"]
      .filter(({ $ }) => ($["tools:node"] === "remove") === removed)
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""))
      .sort();
  // The user is not asked about INTERNET, which a development build needs, MODIFY_AUDIO_SETTINGS or VIBRATE.
  expect(named(false)).toEqual([
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "CAMERA",
    "INTERNET",
    "MODIFY_AUDIO_SETTINGS",
    "SCHEDULE_EXACT_ALARM",
    "VIBRATE",
    "WRITE_EXTERNAL_STORAGE",
  ]);
  expect(named(true)).toEqual(
    expect.arrayContaining([
      "ACTIVITY_RECOGNITION",
      "READ_EXTERNAL_STORAGE",
      "READ_MEDIA_VISUAL_USER_SELECTED",
      "com.google.android.c2dm.permission.RECEIVE",
    ]),
  );
});

test.each(["android", "apple"])("the patched libraries are built from source for %s", (platform) => {
  expect(run("expo/bin/autolinking", "resolve", "--platform", platform).configuration.buildFromSource).toEqual([
    "expo-camera",
    "expo-gl",
  ]);
});

test("Android has no audio service, and links the module that tells whether alarms are exact", () => {
  expect(native.android.manifest.manifest.application[0].service ?? []).toEqual([]);
  const { modules } = run("expo/bin/autolinking", "resolve", "--platform", "android");
  expect(JSON.stringify(modules)).toContain("app.swingback.exactalarms.ExactAlarmsModule");
});
