import { button } from "./support/road";
import { expect, test } from "./support/test";

test("headers, footers and toasts keep clear of a notch and a home bar", async ({ page }) => {
  const insets = { top: 59, bottom: 34 };
  const browser = await page.context().newCDPSession(page);
  await browser.send("Emulation.setSafeAreaInsetsOverride", { insets });
  const clearance = async (target) => {
    const { y, height } = await target.boundingBox();
    return Math.min(y - insets.top, page.viewportSize().height - insets.bottom - y - height);
  };

  await page.goto("/new");
  await expect(page.locator("meta[name=viewport]")).toHaveAttribute("content", /fit=cover/);
  await expect.poll(() => clearance(button(page, "Go back"))).toBeGreaterThanOrEqual(0);
  expect(await clearance(button(page, "Suggest"))).toBeGreaterThanOrEqual(0);

  await page.goto("/samples");
  await button(page, "Add: Red lentil dal").click();
  await expect.poll(() => clearance(button(page, "Open"))).toBeGreaterThanOrEqual(12);
});
