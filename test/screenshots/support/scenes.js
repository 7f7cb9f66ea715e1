import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { i18n } from '../../../src/localization/i18n';
import { openApp } from '../../e2e/support/app';
import { enlargeResponses, STATE_HANDLERS } from './responses';
import { overrideFontScale, scaleText, TEXT_SCALE } from './textScale';

const SETTLE_DELAY_MS = 500;
const MAX_PAGE_HEIGHT = 2400;
const BLOCKING_IMPACTS = ['serious', 'critical'];

export const ALL_ROLES = ['manager', 'rep', 'coordinator', 'employee'];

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

const createContext = async ({ page, request, locale }, name, role) => {
  const language = locale.slice(0, 2);
  const directoryName = TEXT_SCALE > 1 ? `${language}-large` : language;
  if (language === 'es') await enlargeResponses(page);
  if (TEXT_SCALE > 1) await overrideFontScale(page);

  /** Saves the screen. `isWhole` lengthens the viewport to show what scrolls. */
  const capture = async (state, { isWhole = false, isLoading = false } = {}) => {
    if (!isLoading)
      await expect(page.getByRole('progressbar', { name: /Loading|Cargando/ })).toHaveCount(0);
    await page.waitForTimeout(SETTLE_DELAY_MS);
    if (TEXT_SCALE > 1) await scaleText(page);
    const viewport = page.viewportSize();
    if (isWhole) {
      const height = Math.min(viewport.height + (await measureOverflow(page)), MAX_PAGE_HEIGHT);
      await page.setViewportSize({ ...viewport, height });
      await page.waitForTimeout(SETTLE_DELAY_MS);
    }
    const fileName = [name, role, state].filter(Boolean).join('--');
    await page.screenshot({ path: `screenshots/${directoryName}/${fileName}.png` });
    if (language === 'en') await checkAccessibility(page);
    await page.setViewportSize(viewport);
  };

  return { page, request, role, capture, t: i18n.getFixedT(language) };
};

/**
 * Declares a scene: `run({page, request, t, role, capture})` drives the app, signed in as each of
 * `roles` in the demo data, and calls `capture(state)`. With no role it starts on a blank page.
 * Scenes share the demo data, so one that writes uses an organisation of its own.
 */
export const defineScene = (name, roles, run) =>
  (roles.length > 0 ? roles : [undefined]).forEach(role =>
    test(`${name} ${role ?? ''}`, async ({ page, request, locale }) => {
      const context = await createContext({ page, request, locale }, name, role);
      if (role) await openApp(page, `${role}@example.com`);
      await run(context);
      await page.unrouteAll({ behavior: 'ignoreErrors' });
    })
  );

/**
 * Declares the scenes of a page that loads data: loaded for each of `roles`, then offline with
 * cached data, and each of `STATE_HANDLERS` for the requests whose URL matches `requests`.
 * `open(context)` navigates to the page from the first tab.
 */
export const definePageScenes = (name, { roles, requests, open }) => {
  defineScene(name, roles, async context => {
    await open(context);
    await context.capture('', { isWhole: true });
    if (context.role !== roles[0]) return;
    await context.page.unrouteAll({ behavior: 'ignoreErrors' });
    await context.page.context().setOffline(true);
    await context.capture('offline-cached');
  });

  Object.entries(STATE_HANDLERS).forEach(([state, handleRequest]) =>
    defineScene(`${name}--${state}`, [], async context => {
      await context.page.route(requests, handleRequest);
      await openApp(context.page, `${roles[0]}@example.com`);
      await open(context);
      await context.capture('', { isLoading: state === 'loading' });
    })
  );
};
