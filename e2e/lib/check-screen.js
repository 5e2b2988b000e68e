import { AxeBuilder } from "@axe-core/playwright";
import { expect, test } from "@playwright/test";

const MIN_TARGET_DP = 48;

/** Saves a screenshot as `name`.png, and checks the screen's accessibility and touch targets. */
export async function checkScreen(page, name) {
  await page.addStyleTag({
    content:
      '[data-testid="device-panel-tab"], [role="status"] { display: none }',
  });
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(["wcag2a", "wcag2aa"])
    .exclude("svg")
    .analyze();
  await page.screenshot({ path: test.info().outputPath(`${name}.png`) });

  const seriousViolations = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  expect.soft(seriousViolations, `axe on ${name}`).toEqual([]);

  const badTargets = await page
    .locator("button, input, textarea, [role=radio], [role=switch]")
    .evaluateAll(
      (elements, minSize) =>
        elements
          .map((element) => ({
            name: element.ariaLabel ?? element.textContent,
            box: element.getBoundingClientRect(),
          }))
          .filter(
            ({ box }) =>
              box.width > 0 &&
              (Math.min(box.width, box.height) < minSize - 0.5 ||
                box.right > innerWidth + 0.5),
          )
          .map((target) => target.name),
      MIN_TARGET_DP,
    );
  expect
    .soft(badTargets, `controls that are too small or cut off on ${name}`)
    .toEqual([]);
}
