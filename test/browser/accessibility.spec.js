import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";
import { SCENES, SIZES, stage } from "../../dev/screenshots/staging";
import { test, watchForFaults } from "./guardedTest";

function findLayoutFaults() {
  const shown = (selector) => [...document.querySelectorAll(selector)].filter((element) => element.checkVisibility());
  const nameOf = (element) => element.ariaLabel ?? element.textContent;
  const small = shown(
    "input, [role=button], [role=radio], [role=tab], [role=checkbox], [role=switch], [role=slider]",
  ).filter((element) => {
    const { width, height } = element.getBoundingClientRect();
    return Math.min(width, height) < 43.9;
  });
  const tiny = shown("[dir=auto], text").filter(
    (element) => Number(getComputedStyle(element).fontSize.replace("px", "")) < 12,
  );
  const scrollsSideways = (element) =>
    element && (getComputedStyle(element).overflowX === "auto" || scrollsSideways(element.parentElement));
  const clipped = shown("[dir=auto]").filter(
    (element) => element.getBoundingClientRect().right > innerWidth + 1 && !scrollsSideways(element),
  );
  return [
    ...clipped.map((element) => `Off the screen: ${nameOf(element)}`),
    ...small.map((element) => `Target under 44: ${nameOf(element)}`),
    ...tiny.map((element) => `Text under 12: ${nameOf(element)}`),
    ...(document.body.innerText.match(/.*\b(NaN|Infinity|undefined|null)\b.*/g) ?? []),
  ];
}

for (const scene of SCENES) {
  test(`${scene.name} is accessible on a small phone, light and dark`, async ({ browser, baseURL }) => {
    let faults;
    const onContext = (context) => (faults = watchForFaults(context, baseURL));
    await stage(scene, { browser, baseURL, viewport: SIZES.small, onContext }, async (page) => {
      expect(await page.evaluate(findLayoutFaults)).toEqual([]);
      for (const colorScheme of ["light", "dark"]) {
        await page.emulateMedia({ colorScheme });
        await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 100))));
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        expect(
          violations.flatMap(({ id, nodes }) =>
            nodes.map(({ html, failureSummary }) => `${colorScheme} ${id}: ${failureSummary} ${html}`),
          ),
        ).toEqual([]);
      }
    });
    expect(faults).toEqual([]);
  });
}
