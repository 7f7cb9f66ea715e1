import { test } from '@playwright/test';

import { i18n } from '../../../src/localization/i18n';
import { addMember } from '../../e2e/support/api';
import { openApp } from '../../e2e/support/app';
import { createStaffedWorkspace } from '../../e2e/support/tasks';
import { captureScreen, waitUntilSettled } from './capture';
import { enlargeResponses, STATE_HANDLERS } from './responses';
import { overrideFontScale, getTextScale } from './textScale';

export const ALL_ROLES = ['manager', 'rep', 'coordinator', 'employee'];
/** The roles that see plans, statistics and the team, and that assign tasks. */
export const OFFICE_ROLES = ['manager', 'rep', 'coordinator'];

const defineTests = (name, roles, run) =>
  roles.forEach(role =>
    test(`${name} ${role ?? ''}`, async ({ page, request, locale }) => {
      const language = locale.slice(0, 2);
      if (language === 'es') await enlargeResponses(page);
      if (getTextScale() > 1) await overrideFontScale(page);
      const capture = (state, options) => {
        const fileName = [name, role, state].filter(Boolean).join('--');
        return captureScreen(page, { language, fileName, ...options });
      };
      await run({ page, request, role, capture, t: i18n.getFixedT(language) });
      await page.unrouteAll({ behavior: 'ignoreErrors' });
    })
  );

export const goOffline = async page => {
  // A routed request is sent by the test runner, which stays online.
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.context().setOffline(true);
};

/**
 * Declares a scene: `run({page, request, t, role, capture})` drives the app, signed in as each of
 * `roles` in the demo data, and calls `capture(state)`. With no role it starts on a blank page.
 * Scenes share the demo data, so one that writes uses an organisation of its own.
 */
export const defineScene = (name, roles, run) =>
  defineTests(name, roles.length > 0 ? roles : [undefined], async context => {
    if (context.role) await openApp(context.page, `${context.role}@example.com`);
    await run(context);
  });

/**
 * Declares a scene in a new organisation, on a blank page. Its context also has `workspace`, from
 * `createStaffedWorkspace`, and `user`: the API client of a member with each of `roles`.
 */
export const defineWorkspaceScene = (name, roles, run) =>
  defineTests(name, roles, async context => {
    const { request, role, t } = context;
    const workspace = await createStaffedWorkspace(request);
    const scope = {
      rep: { name: 'Tom Whitfield', role: 'rep' },
      coordinator: { name: 'Priya Nair', role: 'chain_coordinator', chainId: workspace.chain.id },
    }[role];
    const user = scope ? await addMember(request, workspace.manager, scope) : workspace[role];
    await user.patch('/me', { language: t.lng });
    await run({ ...context, workspace, user });
  });

/**
 * Declares the scenes of a page that loads data: loaded for each of `roles`, offline with cached
 * data, after a failed refresh, and each of `STATE_HANDLERS` for the URLs that match `requests`.
 *
 * @param {Function} options.open Navigates to the page from the first tab.
 * @param {Function} [options.filter] For a page that opens with its parent's data: makes it send
 *   a request of its own.
 */
export const definePageScenes = (name, { roles, requests, open, filter }) => {
  const email = `${roles[0]}@example.com`;

  defineScene(name, roles, async context => {
    await open(context);
    await context.capture('', { isWhole: true });
    if (context.role !== roles[0]) return;
    await goOffline(context.page);
    await context.capture('offline-cached');
  });

  defineScene(`${name}--refresh-failed`, [], async context => {
    const { page } = context;
    await openApp(page, email);
    await open(context);
    await waitUntilSettled(page);
    await page.route(requests, STATE_HANDLERS.error);
    await page.reload();
    await open(context);
    await page
      .getByRole('button', { name: context.t('common.retry') })
      .first()
      .waitFor();
    await context.capture();
  });

  Object.entries(STATE_HANDLERS).forEach(([state, handleRequest]) =>
    defineScene(`${name}--${state}`, [], async context => {
      const { page } = context;
      if (!filter) await page.route(requests, handleRequest);
      await openApp(page, email);
      await open(context);
      if (filter) {
        await page.route(requests, handleRequest);
        await Promise.all([page.waitForRequest(requests), filter(context)]);
      }
      if (state === 'offline-empty') {
        await waitUntilSettled(page);
        await goOffline(page);
      }
      await context.capture('', { isLoading: state === 'loading' });
    })
  );
};
