import { useEffect, useState } from "react";
import Button from "#components/Button";
import Notice from "#components/Notice";
import { useInForeground } from "#hooks/useInForeground";
import { useTimerKit } from "./useTimer";

const SHORTFALLS = {
  browser: {
    tone: "info",
    message: "A browser cannot ring in the background. Keep this page in front and the screen on.",
  },
  unlessSilent: { tone: "info", message: "In silent mode or a Focus, it rings only while Swingback is in front." },
  refused: {
    tone: "warning",
    message: "Notifications are off or silent, so it cannot ring once you lock the phone or leave Swingback.",
    remedy: "Open settings",
  },
  late: {
    tone: "warning",
    message: "Until you allow alarms, it may ring minutes late once you lock the phone or leave Swingback.",
    remedy: "Allow alarms",
  },
};

/** Says where the timer cannot ring. One that `asks` puts the system's question first, while nothing is being timed. */
export default function ReachNotice({ asks }) {
  const alarms = useTimerKit()?.alarms;
  const inFront = useInForeground();
  const [answered, setAnswered] = useState(!asks);
  const [reach, setReach] = useState(null);
  useEffect(() => {
    if (!answered) alarms?.ask().then(() => setAnswered(true));
  }, [alarms, answered]);
  useEffect(() => {
    if (answered && inFront) alarms?.check().then(setReach);
  }, [alarms, answered, inFront]);

  const { tone, message, remedy } = SHORTFALLS[reach] ?? {};
  return (
    <>
      {message && <Notice tone={tone}>{message}</Notice>}
      {remedy && <Button variant="tinted" title={remedy} onPress={() => alarms.openSettings(reach)} />}
    </>
  );
}
