import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import path from 'node:path';
import { darkTheme, lightTheme } from '../../frontend/src/shared/theme/tokens';
import { PHONE_VIEWPORT, SCREENSHOT_DIRECTORY } from './environment';

const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };
const MAX_SCREENSHOT_ATTEMPTS = 6;
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
// These test keyboard focus in a browser, which react-native-web decides and a phone does not use.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable', 'aria-hidden-focus'];

/** React renders the new theme some time after the media query changes, so this waits for it. */
async function applyColorScheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  const { colors } = colorScheme === 'dark' ? darkTheme : lightTheme;
  await page.waitForFunction((background) => {
    const { style } = document.createElement('div');
    style.backgroundColor = background;
    return Array.from(document.querySelectorAll('div')).some(
      (element) => getComputedStyle(element).backgroundColor === style.backgroundColor,
    );
  }, colors.background);
}

/** Repeats until two screenshots match. A spinner never settles, so the attempts are limited. */
async function saveStableScreenshot(page: Page, fileName: string): Promise<void> {
  const options = {
    path: path.join(SCREENSHOT_DIRECTORY, fileName),
    animations: 'disabled',
  } as const;
  let previousImage = await page.screenshot(options);
  for (let attempt = 1; attempt < MAX_SCREENSHOT_ATTEMPTS; attempt += 1) {
    const image = await page.screenshot(options);
    if (image.equals(previousImage)) return;
    previousImage = image;
  }
}

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    // Runs in the page itself instead of opening a second one for each analysis.
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
  );
}

/**
 * Saves `screenshots/NAME-{light,dark}[-small].png` and checks both colour schemes with axe.
 * A violation fails the test at its end, so the remaining screenshots are still taken.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await applyColorScheme(page, colorScheme);
    await saveStableScreenshot(page, `${name}-${colorScheme}.png`);
    const violations = await findAccessibilityViolations(page);
    expect.soft(violations, `axe violations in ${name}-${colorScheme}`).toEqual([]);
  }
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  for (const colorScheme of ['dark', 'light'] as const) {
    await applyColorScheme(page, colorScheme);
    await saveStableScreenshot(page, `${name}-${colorScheme}-small.png`);
  }
  await page.setViewportSize(PHONE_VIEWPORT);
}
