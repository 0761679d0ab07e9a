import type { Page } from "@playwright/test";
import axe from "axe-core";
import { expect, test } from "./support/test";
import { tour } from "./support/tour";

const SETUPS = [
  { width: 320, colorScheme: "dark", textScale: 1 },
  { width: 390, colorScheme: "light", textScale: 1 },
  { width: 390, colorScheme: "light", textScale: 2 },
  { width: 1024, colorScheme: "dark", textScale: 1 },
] as const;

const TEXT_SIZES = { xs: 12, sm: 14, base: 16, lg: 18, xl: 20, "2xl": 24, "3xl": 30, "4xl": 36 };

// As on a phone, only the text grows; margins and icons stay as they are.
const largeText = (scale: number) =>
  Object.entries(TEXT_SIZES)
    .map(
      ([name, px]) =>
        `.text-${name} { font-size: ${px * scale}px !important; line-height: 1.3 !important }`,
    )
    .join("\n");

const seriousFaults = async (page: Page) => {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    (window as unknown as { axe: typeof axe }).axe.run(),
  );
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 200)}`);
};

const controlsOutOfReach = (page: Page) =>
  page.evaluate(() =>
    [
      ...document.querySelectorAll(
        "[role=button], [role=checkbox], [role=radio], [role=tab], button, input",
      ),
    ]
      .filter((control) => control.checkVisibility() && !control.closest("[aria-hidden=true]"))
      .filter((control) => {
        const { width, height, right } = control.getBoundingClientRect();
        return Math.round(Math.min(width, height)) < 44 || right > innerWidth + 1;
      })
      .map((control) => control.ariaLabel ?? control.textContent),
  );

for (const { width, colorScheme, textScale } of SETUPS) {
  test(`every screen is accessible at ${width} px, ${colorScheme}, text ×${textScale}`, async ({
    page,
    model,
  }, info) => {
    test.setTimeout(300_000);
    await page.setViewportSize({ width, height: width === 320 ? 640 : 844 });
    await page.emulateMedia({ colorScheme, reducedMotion: "reduce" });
    await tour(page, model, async (name) => {
      if (textScale > 1) await page.addStyleTag({ content: largeText(textScale) });
      // Fades end first: contrast means nothing halfway through one.
      await page.waitForTimeout(500);
      await page.screenshot({ path: info.outputPath(`${name}.png`) });
      expect.soft(await seriousFaults(page), `axe on ${name}`).toEqual([]);
      expect.soft(await controlsOutOfReach(page), `targets on ${name}`).toEqual([]);
    });
  });
}
