import type { Locator } from "@playwright/test";

const middleOf = async (target: Locator) => {
  // A trial click waits until the target is still, in view and uncovered.
  await target.click({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
};

/**
 * Taps where each target lies now, 180 ms apart, whatever has come to lie there by then. The page's
 * animations are held meanwhile, so that a slow machine cannot stretch the gap.
 */
export const tapQuickly = async (...targets: Locator[]) => {
  const page = targets[0].page();
  const spots = [];
  for (const target of targets) spots.push(await middleOf(target));
  const browser = await page.context().newCDPSession(page);
  await browser.send("Animation.setPlaybackRate", { playbackRate: 0 });
  for (const { x, y } of spots) {
    await page.mouse.click(x, y);
    await page.waitForTimeout(180);
  }
  await browser.send("Animation.setPlaybackRate", { playbackRate: 1 });
  await browser.detach();
};

export const tapTwice = (target: Locator) => tapQuickly(target, target);
