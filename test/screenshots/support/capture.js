import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { findTextLayoutErrors } from './textLayout';
import { scaleText, getTextScale } from './textScale';

const SETTLE_DELAY_MS = 500;
const MAX_PAGE_HEIGHT = 2400;
const BLOCKING_IMPACTS = ['serious', 'critical'];

const measureOverflow = page =>
  page.evaluate(() =>
    Math.max(
      ...[...document.querySelectorAll('#root div')]
        .filter(element => getComputedStyle(element).overflowY === 'auto')
        .filter(element => !element.closest('[aria-hidden=true]'))
        .map(element => element.scrollHeight - element.clientHeight),
      0
    )
  );

const checkAccessibility = async page => {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const findings = violations
    .filter(({ impact }) => BLOCKING_IMPACTS.includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`);
  expect.soft(findings).toEqual([]);
};

export const waitForLayout = async page => {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  if (getTextScale() > 1) await scaleText(page);
};

export const waitUntilLoaded = page =>
  expect(page.getByRole('progressbar', { name: /Loading|Cargando/ })).toHaveCount(0);

/** Also waits for the requests that a card sends once its page has loaded. */
export const waitUntilSettled = async page => {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await waitUntilLoaded(page);
  await page.waitForTimeout(SETTLE_DELAY_MS);
};

export const getOutputDirectory = language =>
  `screenshots/${getTextScale() > 1 ? `${language}-large` : language}`;

/** Saves and checks the screen. `isWhole` lengthens the viewport to show what scrolls. */
export const captureScreen = async (page, { language, fileName, isWhole, isLoading }) => {
  if (!isLoading) await waitUntilLoaded(page);
  await waitForLayout(page);
  const viewport = page.viewportSize();
  if (isWhole) {
    const maxHeight = MAX_PAGE_HEIGHT * getTextScale();
    const height = Math.min(viewport.height + (await measureOverflow(page)), maxHeight);
    await page.setViewportSize({ ...viewport, height });
    await waitForLayout(page);
  }
  await page.screenshot({ path: `${getOutputDirectory(language)}/${fileName}.png` });
  expect.soft(await page.evaluate(findTextLayoutErrors)).toEqual([]);
  if (language === 'en' && getTextScale() === 1) await checkAccessibility(page);
  await page.setViewportSize(viewport);
};
