import { useState } from "react";
import { useApply, useSaved } from "#hooks/useSaved";
import { useDevices } from "#hooks/useServices";
import { replaceTimer } from "#photography/sheets/batches";
import { hasEnded } from "#photography/timer/countdown";
import { storedTimer } from "#photography/timer/records";
import { paramText } from "#utils/addressParams";
import { sameData } from "#utils/changes";
import ReadyView from "./ReadyView";
import RunningView from "./RunningView";
import TimerLook from "./TimerLook";

/** Every parameter that has any text, in one order, so that an address is known again after a reload. */
const textsOf = (params = {}) =>
  Object.fromEntries(
    Object.keys(params)
      .sort()
      .map((name) => [name, paramText(params[name])])
      .filter(([, text]) => text?.trim()),
  );

/** With no parameters, or with those that started it, this shows the stored timer. Any others load a new one. */
export default function TimerScreen({ route }) {
  const { clock } = useDevices();
  const apply = useApply();
  const params = textsOf(route.params);
  // What was put away stays in view while the screen slides off.
  const [putAway, setPutAway] = useState(null);
  const timer = useSaved(storedTimer) ?? putAway;
  const [openedAt] = useState(clock.now);
  const current = timer && !hasEnded(timer, openedAt) ? timer : null;
  // A tool that sends the same time after it has ended wants another go. A reload, which has a path, does not.
  const asked = sameData(params, {}) || sameData(params, (route.path ? timer : current)?.params);

  function finish(leave) {
    setPutAway(timer);
    apply(replaceTimer(null, clock.now()));
    leave();
  }

  return (
    <TimerLook>
      {timer && asked ? <RunningView timer={timer} onDone={finish} /> : <ReadyView params={params} other={current} />}
    </TimerLook>
  );
}
