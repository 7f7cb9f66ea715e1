import { generateEmail, getSignInCode } from '../e2e/support/api';
import { fillField, getText, openTab, pressButton } from '../e2e/support/app';
import { replyWithError, STATE_HANDLERS } from './support/responses';
import { defineScene } from './support/scenes';

defineScene('sign-in', [], async ({ page, request, t, capture }) => {
  const email = generateEmail();
  await page.goto('/');
  await getText(page, 'Pacewell').waitFor();
  await capture();
  await pressButton(page, t('signIn.sendCode'));
  await capture('invalid');

  await fillField(page, t('signIn.email'), email);
  await pressButton(page, t('signIn.sendCode'));
  await fillField(page, t('signIn.code.label'), '12');
  await capture('code');
  const code = await getSignInCode(request, email);
  await fillField(page, t('signIn.code.label'), code === '000000' ? '000001' : '000000');
  await getText(page, t('errors.code_wrong')).waitFor();
  await capture('wrong-code');

  await fillField(page, t('signIn.code.label'), code);
  await getText(page, t('signIn.organisation.introduction')).waitFor();
  await capture('create-organisation');
  await pressButton(page, `${t('signIn.organisation.country')}:`);
  await capture('country-picker');
});

defineScene('sign-in--offline', [], async ({ page, t, capture }) => {
  await page.route(/auth\/code/, STATE_HANDLERS['offline-empty']);
  await page.goto('/');
  await fillField(page, t('signIn.email'), generateEmail());
  await pressButton(page, t('signIn.sendCode'));
  await page.getByRole('alert').waitFor();
  await capture();
});

defineScene('session-expired', ['rep'], async ({ page, t, capture }) => {
  await page.route(/api\/statistics/, replyWithError(401, 'unauthenticated'));
  await openTab(page, t('common.tabs.more'));
  await pressButton(page, t('statistics.title'));
  await getText(page, t('signIn.sessionExpired')).waitFor();
  await capture();
});
