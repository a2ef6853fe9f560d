/** A clock that moves only when told to. */
export function fakeClock(time = Date.UTC(2027, 0, 7, 12)) {
  return { now: () => time, advance: (ms) => (time += ms) };
}
