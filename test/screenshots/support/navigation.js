// Steps that scenes of several features share. Each takes the scene's context.

import { getText, openTab, pressButton } from '../../e2e/support/app';
import { waitUntilLoaded } from './capture';

export const openChain = async ({ page, t }) => {
  await openTab(page, t('common.tabs.chains'));
  await pressButton(page, /^North Line/);
};

/** Presses "See all" on the card whose heading is `title`. */
export const openCardList = ({ page, t }, title) =>
  pressButton(page, `${t('common.seeAll')}: ${title}`, { exact: true });

export const searchList = ({ page }, text = 'Market') => page.getByRole('searchbox').fill(text);

export const captureNoResults = async context => {
  await waitUntilLoaded(context.page);
  await searchList(context, 'Zebra');
  await getText(context.page, context.t('common.noResults.title')).waitFor();
  await context.capture();
};
