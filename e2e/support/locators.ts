import type { Page } from '@playwright/test';

/** Matches the top screen only: the stack keeps the screens below it mounted. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}
