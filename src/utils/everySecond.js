/** Ticks until the function that it returns is called. One long timer would be late after the phone has slept. */
export function everySecond(onTick) {
  const timer = setInterval(onTick, 1000);
  return () => clearInterval(timer);
}
