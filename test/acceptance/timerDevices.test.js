// The timer's real devices, on stand-ins for the Expo packages. This shows what we ask of them, and nothing of how a
// phone behaves.
import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { alarms, sound } from "#device/timerKit";
import { expo as config } from "../../app.json";
import { setAppState } from "../support/driveCamera";

const IOS = Platform.OS === "ios";
const mockPhone = {};

jest.mock("expo", () => ({ requireOptionalNativeModule: () => ({ areAllowed: () => mockPhone.exact }) }));
jest.mock("expo-audio", () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer: jest.fn(() => ({ seekTo: jest.fn(), play: jest.fn(), remove: jest.fn(), release: jest.fn() })),
}));
jest.mock("expo-notifications", () => ({
  AndroidAudioUsage: { ALARM: 4 },
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date", TIME_INTERVAL: "timeInterval" },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async (id, channel) => ({ ...channel, ...mockPhone.channel })),
  getPermissionsAsync: async () => mockPhone.permission,
  requestPermissionsAsync: async () => (mockPhone.permission = { granted: true }),
  getAllScheduledNotificationsAsync: async () => [...mockPhone.booked.values()],
  scheduleNotificationAsync: async (request) => mockPhone.booked.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (identifier) => mockPhone.booked.delete(identifier),
}));

beforeEach(() => {
  Object.assign(mockPhone, {
    exact: true,
    channel: {},
    permission: { granted: false, canAskAgain: true },
    booked: new Map(),
  });
  return setAppState("active");
});

test("alarms say how far they reach", async () => {
  expect(await alarms.check()).toBe("refused");
  await alarms.ask();
  expect(await alarms.check()).toBe(IOS ? "unlessSilent" : "rings");
  mockPhone.exact = false;
  expect(await alarms.check()).toBe(IOS ? "unlessSilent" : "late");
  if (IOS) mockPhone.permission.ios = { allowsSound: false };
  else mockPhone.channel.importance = 4;
  expect(await alarms.check()).toBe("refused");
});

test("each of Android's channels is an alarm, with a sound that the build carries", async () => {
  Notifications.setNotificationChannelAsync.mockClear();
  await alarms.check();
  const [, { sounds }] = config.plugins.find(([name]) => name === "expo-notifications");
  const channels = Notifications.setNotificationChannelAsync.mock.calls.map(([, channel]) => channel);
  expect(channels.map((channel) => [`./assets/sounds/${channel.sound}`, channel.audioAttributes.usage]).sort()).toEqual(
    IOS ? [] : sounds.map((file) => [file, 4]),
  );
});

test("alarms keep their fractions of a second, skip what is past, and end as the last list that was set", async () => {
  const now = jest.spyOn(Date, "now").mockReturnValue(1000000);
  const alarmAt = (at) => ({ at, sound: "end", title: "HP5", body: "Close the shutter." });
  alarms.set([alarmAt(1090000)]);
  await alarms.set([alarmAt(999000), alarmAt(1005250)]);
  expect([...mockPhone.booked.values()]).toMatchObject([
    {
      content: { title: "HP5", sound: "end.wav" },
      trigger: IOS ? { type: "timeInterval", seconds: 5.25 } : { type: "date", date: 1005250, channelId: "end" },
    },
  ]);
  await alarms.set([]);
  expect(mockPhone.booked.size).toBe(0);
  now.mockRestore();
});

test("a cue comes from the app in front, even in silent mode, and from its notification otherwise", async () => {
  const [[{ handleNotification }]] = Notifications.setNotificationHandler.mock.calls;
  const close = sound.open();
  const players = createAudioPlayer.mock.results.map(({ value }) => value);
  const plays = () => players.flatMap(({ play }) => play.mock.calls).length;
  expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ playsInSilentMode: true }));
  sound.play("end");
  expect([(await handleNotification()).shouldPlaySound, plays()]).toEqual([false, 1]);
  await setAppState("background");
  sound.play("end");
  expect([(await handleNotification()).shouldPlaySound, plays()]).toEqual([true, 1]);
  close();
  players.forEach(({ release }) => expect(release).toHaveBeenCalledTimes(1));
});
