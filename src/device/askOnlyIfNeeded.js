/** Looks before it asks: on Android even a request that is already settled can pause the app, and so the camera. */
export async function askOnlyIfNeeded(check, ask) {
  const answer = await check();
  return answer.granted || !answer.canAskAgain ? answer : ask();
}
