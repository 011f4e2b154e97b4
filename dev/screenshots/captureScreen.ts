import type {Page} from 'playwright-core';

/** Outlasts the app's transitions, which run in real time while the phone's clock is paused. */
const TRANSITION_MS = 500;
const MAX_PAGE_COUNT = 5;
/** A phone draws no keyboard focus ring. */
const NO_FOCUS_RING = '* {outline: none !important}';

/** Scrolls what the user would see scrolling. Returns false when that changed nothing. */
function scrollScreen(page: Page, heightCount: number): Promise<boolean> {
  return page.evaluate(count => {
    let element = document.elementFromPoint(innerWidth / 2, innerHeight / 2);
    while (element && getComputedStyle(element).overflowY !== 'auto') {
      element = element.parentElement;
    }
    const previousTop = element?.scrollTop ?? 0;
    element?.scrollBy(0, count * element.clientHeight);
    return Math.abs((element?.scrollTop ?? 0) - previousTop) > 24;
  }, heightCount);
}

/** Writes `<basePath>.png`, then `<basePath>.2.png` and so on for the content below the fold. */
export async function captureScreen(
  page: Page,
  basePath: string,
): Promise<void> {
  await page.waitForTimeout(TRANSITION_MS);
  await scrollScreen(page, -100);
  let pageNumber = 1;
  do {
    const suffix = pageNumber > 1 ? `.${pageNumber}` : '';
    await page.screenshot({
      path: `${basePath}${suffix}.png`,
      style: NO_FOCUS_RING,
    });
    pageNumber += 1;
  } while (pageNumber <= MAX_PAGE_COUNT && (await scrollScreen(page, 0.9)));
}
