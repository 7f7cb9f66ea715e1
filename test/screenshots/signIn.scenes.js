import { generateEmail, getSignInCode } from '../e2e/support/api';
import { fillField, getText, pressButton } from '../e2e/support/app';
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
