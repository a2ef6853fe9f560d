// A page cannot book a notification for later, and a hidden one may be stopped.
export const alarms = { limit: 0, async ask() {}, check: async () => "browser", set() {}, clearRung() {} };
