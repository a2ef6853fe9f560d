// A browser has no system text size, so these two imitate a phone set to 200%.
const SCALE = 2;

/** Makes the app's layouts see the larger size, which react-native-web always reports as 1. */
const reportLargeText = (context) =>
  context.route("**/*.js", async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: (await response.text()).replaceAll("fontScale:1,", `fontScale:${SCALE},`) });
  });

/** Scales each text, but no further than its own props allow. */
const drawLargeText = (page) =>
  page.evaluate((scale) => {
    function limitOf(element) {
      const key = Object.keys(element).find((name) => name.startsWith("__reactFiber"));
      for (let fiber = element[key]; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false || maxFontSizeMultiplier) return maxFontSizeMultiplier ?? 1;
      }
      return scale;
    }
    const styles = [...document.querySelectorAll("[dir=auto], [dir=auto] span")].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const by = limitOf(element);
      return [element, { fontSize: `calc(${fontSize} * ${by})`, lineHeight: `calc(${lineHeight} * ${by})` }];
    });
    styles.forEach(([element, style]) => Object.assign(element.style, style));
  }, SCALE);

module.exports = { drawLargeText, reportLargeText };
