/** src/device/timerKit. `heard` is every sound played, `booked` the notifications that wait, and `reach` how they ring. */
export function fakeTimerKit(reach = "rings") {
  const kit = {
    reach,
    heard: [],
    booked: [],
    awake: false,
    keepAwake: (awake) => (kit.awake = awake),
    sound: {
      open: () => () => {},
      play: (name) => kit.heard.push(name),
      isHeldBack: () => false,
      watch: () => () => {},
    },
    alarms: {
      limit: 64,
      ask: jest.fn(async () => {}),
      check: async () => kit.reach,
      set: (alarms) => (kit.booked = alarms),
      clearRung() {},
      openSettings: jest.fn(),
    },
  };
  return kit;
}
