const READING_GAP_MS = 66;
const RADIANS = Math.PI / 180;

function upOf({ beta, gamma }) {
  const [forward, sideways, page] = [beta, gamma, window.screen.orientation?.angle ?? 0].map(
    (angle) => angle * RADIANS,
  );
  const [x, y] = [-Math.cos(forward) * Math.sin(sideways), Math.sin(forward)];
  return {
    // The angles are the phone's, but a browser turns the page.
    x: x * Math.cos(page) - y * Math.sin(page),
    y: x * Math.sin(page) + y * Math.cos(page),
    z: Math.cos(forward) * Math.cos(sideways),
  };
}

/** expo-sensors passes a browser's angles off as accelerations. Safari sends none unless asked, and it is not. */
export function watchTilt(onTilt) {
  let latest, timer;
  function report() {
    timer = null;
    onTilt(upOf(latest));
  }
  function note(event) {
    if (event.beta === null) return;
    latest = event;
    timer ??= setTimeout(report, READING_GAP_MS);
  }
  window.addEventListener("deviceorientation", note);
  return () => {
    window.removeEventListener("deviceorientation", note);
    clearTimeout(timer);
  };
}
