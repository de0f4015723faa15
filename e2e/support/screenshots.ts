import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import path from 'node:path';
import { darkTheme, lightTheme } from '../../frontend/src/shared/theme/tokens';
import { PHONE_VIEWPORT, SCREENSHOT_DIRECTORY, SMALL_PHONE_VIEWPORT } from './environment';

const MAX_SCREENSHOT_ATTEMPTS = 6;
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
// These test keyboard focus in a browser, which react-native-web decides and a phone does not use.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable', 'aria-hidden-focus'];

interface Variant {
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
  fontScale: number;
}

const VARIANTS = {
  light: { colorScheme: 'light', viewport: PHONE_VIEWPORT, fontScale: 1 },
  dark: { colorScheme: 'dark', viewport: PHONE_VIEWPORT, fontScale: 1 },
  'dark-small': { colorScheme: 'dark', viewport: SMALL_PHONE_VIEWPORT, fontScale: 1 },
  'light-small': { colorScheme: 'light', viewport: SMALL_PHONE_VIEWPORT, fontScale: 1 },
  'large-text': { colorScheme: 'light', viewport: PHONE_VIEWPORT, fontScale: 2 },
} satisfies Record<string, Variant>;

/** React renders the new theme some time after the media query changes, so this waits for it. */
async function applyColorScheme(page: Page, colorScheme: Variant['colorScheme']): Promise<void> {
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

function getSelectedVariants(): [string, Variant][] {
  const selectedNames = process.env.SCREENSHOT_VARIANTS?.split(',');
  return Object.entries(VARIANTS).filter(([name]) => selectedNames?.includes(name) ?? true);
}

async function applyVariant(page: Page, variant: Variant): Promise<void> {
  await page.setViewportSize(variant.viewport);
  await applyColorScheme(page, variant.colorScheme);
  await page.evaluate((scale) => window.previewDevice.setFontScale(scale), variant.fontScale);
}

/**
 * Saves `screenshots/NAME-VARIANT.png` for each variant and checks both colour schemes with axe.
 * A violation fails the test at its end, so the remaining screenshots are still taken.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const [variantName, variant] of getSelectedVariants()) {
    await applyVariant(page, variant);
    await saveStableScreenshot(page, `${name}-${variantName}.png`);
    if (variant.viewport === PHONE_VIEWPORT && variant.fontScale === 1) {
      const violations = await findAccessibilityViolations(page);
      expect.soft(violations, `axe violations in ${name}-${variantName}`).toEqual([]);
    }
  }
  await applyVariant(page, VARIANTS.light);
}

/** Like `captureScreen`, for the whole of a page that the server renders. */
export async function captureWebPage(page: Page, name: string): Promise<void> {
  for (const [variantName, { colorScheme, viewport, fontScale }] of getSelectedVariants()) {
    // A browser enlarges a page by zooming, which the small viewport already covers.
    if (fontScale !== 1) continue;
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    const fileName = `${name}-${variantName}.png`;
    await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, fileName), fullPage: true });
    const violations = await findAccessibilityViolations(page);
    expect.soft(violations, `axe violations in ${fileName}`).toEqual([]);
  }
}
