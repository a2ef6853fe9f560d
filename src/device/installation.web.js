// After the first answer, which the download of every other screen must not hold up.
const SETTLED_MS = 500;

const listeners = new Set();
let installed = matchMedia("(display-mode: standalone)").matches;
let invitation;

function invite(next) {
  invitation = next;
  listeners.forEach((listener) => listener());
}

function keepForOffline() {
  // Neither exists on a page that is not secure.
  navigator.serviceWorker?.register(`${process.env.EXPO_BASE_URL ?? ""}/sw.js`).catch(() => {});
  navigator.storage?.persist();
}

addEventListener("beforeinstallprompt", (event) => {
  event.preventDefault();
  invite(event);
});
addEventListener("appinstalled", () => {
  installed = true;
  invite(null);
});
if (!__DEV__) setTimeout(keepForOffline, SETTLED_MS);

export const installation = {
  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },

  /** How this browser installs the app: by "prompt", from "share" or from its "menu". Null once it has. */
  offer() {
    if (installed) return null;
    if (invitation) return "prompt";
    return "standalone" in navigator ? "share" : "menu";
  },

  prompt() {
    invitation?.prompt();
    invite(null);
  },
};
