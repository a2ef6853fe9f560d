import { requireOptionalNativeModule } from "expo";
import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";
import { askOnlyIfNeeded } from "#device/askOnlyIfNeeded";
import { isAway } from "#utils/isAway";

const { AndroidAudioUsage, AndroidImportance, SchedulableTriggerInputTypes } = Notifications;

const IOS = Platform.OS === "ios";

// An Android channel has one sound, so each cue has a channel. app.json lists the same sounds.
const CHANNELS = {
  end: "End of an exposure or a step",
  finish: "End of a process",
  warning: "Warning before the end",
  agitate: "Agitation",
  bell: "Start of a step",
};

// From modules/exact-alarms. Expo Go lacks it.
const exactAlarms = requireOptionalNativeModule("ExactAlarms");

// In front, the timer makes its own sounds. Android counts the app as in front for a moment after it has left.
Notifications.setNotificationHandler({
  async handleNotification() {
    const away = isAway();
    return { shouldShowBanner: away, shouldShowList: away, shouldPlaySound: away, shouldSetBadge: false };
  },
});

/** Makes Android's channels, and gives them back as the user has set them. */
const openChannels = () =>
  Promise.all(
    Object.entries(IOS ? {} : CHANNELS).map(([id, name]) =>
      Notifications.setNotificationChannelAsync(id, {
        name,
        sound: `${id}.wav`,
        importance: AndroidImportance.HIGH,
        audioAttributes: { usage: AndroidAudioUsage.ALARM },
        enableVibrate: true,
        showBadge: false,
      }),
    ),
  );

async function ask() {
  // Android asks for nothing until there is a channel.
  await openChannels();
  await askOnlyIfNeeded(Notifications.getPermissionsAsync, Notifications.requestPermissionsAsync);
}

async function reach() {
  const [endChannel] = await openChannels();
  const { granted, status, ios } = await Notifications.getPermissionsAsync();
  const silenced =
    status === "denied" || ios?.allowsSound === false || endChannel?.importance < AndroidImportance.DEFAULT;
  if (!granted || silenced) return "refused";
  if (IOS) return "unlessSilent";
  return exactAlarms?.areAllowed() ? "rings" : "late";
}

async function book({ at, sound, title, body }, identifier) {
  const seconds = (at - Date.now()) / 1000;
  if (seconds <= 0) return;
  await Notifications.scheduleNotificationAsync({
    identifier,
    content: { title, body, sound: `${sound}.wav` },
    // iOS drops the fraction of a second from a date, and Android from an interval.
    trigger: IOS
      ? { type: SchedulableTriggerInputTypes.TIME_INTERVAL, seconds }
      : { type: SchedulableTriggerInputTypes.DATE, date: at, channelId: sound },
  });
}

// One that is still wanted is replaced and never cancelled, since the app may be stopped half way through.
async function bookOnly(list) {
  const wanted = new Map(list.map((alarm) => [`${alarm.sound}-${alarm.at}`, alarm]));
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync())
    if (!wanted.has(identifier)) await Notifications.cancelScheduledNotificationAsync(identifier);
  for (const [identifier, alarm] of wanted) await book(alarm, identifier);
}

let queue = Promise.resolve();

/** Local notifications. `check` says how far they reach: rings, unlessSilent, late or refused. */
export const alarms = {
  // iOS keeps 64 waiting. Some Androids show no more once 25 of an app's are in the tray.
  limit: IOS ? 64 : 24,
  ask: () => ask().catch(() => {}),
  check: () => reach().catch(() => "refused"),

  /** Makes these the only alarms. iOS rejects them while notifications are refused, which `check` reports. */
  set: (list) => (queue = queue.then(() => bookOnly(list)).catch(() => {})),

  clearRung: () => Notifications.dismissAllNotificationsAsync().catch(() => {}),

  openSettings: (reach) => (reach === "late" && exactAlarms ? exactAlarms.openSettings() : Linking.openSettings()),
};
