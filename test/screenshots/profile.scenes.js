import { createManager } from '../e2e/support/api';
import { getText, openApp, openTab, pressButton } from '../e2e/support/app';
import { ALL_ROLES, definePageScenes, defineScene, goOffline } from './support/scenes';

const openProfile = async ({ page, t }) => {
  await openTab(page, t('common.tabs.more'));
  await pressButton(page, t('profile.summary'));
};

const openDeletion = async context => {
  await openProfile(context);
  await pressButton(context.page, context.t('profile.deletion.action'));
};

defineScene('profile', ALL_ROLES, async context => {
  await openProfile(context);
  await context.capture('', { isWhole: true });
});

defineScene('profile-offline', ['employee'], async context => {
  await openProfile(context);
  await goOffline(context.page);
  await context.capture();
});

defineScene('profile-form', ALL_ROLES, async context => {
  await openProfile(context);
  await pressButton(
    context.page,
    `${context.t('profile.editShort')}: ${context.t('profile.details')}`
  );
  await context.capture();
});

defineScene('organisation-form', ['manager'], async context => {
  const { page, t, capture } = context;
  await openProfile(context);
  await pressButton(page, t('profile.editShort'));
  await capture();
  await pressButton(page, `${t('profile.organisation.timeZone')}:`);
  await capture('time-zone-picker');
});

definePageScenes('deletion', {
  roles: ALL_ROLES,
  requests: /api\/me\/deletion/,
  open: openDeletion,
});

defineScene('deletion-request', [], async context => {
  const { page, request, t, capture } = context;
  const { email } = await createManager(request);
  await openApp(page, email);
  await openDeletion(context);
  await getText(page, t('profile.deletion.noSuccessor')).waitFor();
  await capture('no-successor', { isWhole: true });
  await pressButton(page, t('profile.deletion.action'));
  await capture('confirm');
  await pressButton(page, t('profile.deletion.confirm'));
  await getText(page, t('signIn.tagline')).waitFor();
  await capture('signed-out');
  await openApp(page, email);
  await capture('pending');
});
