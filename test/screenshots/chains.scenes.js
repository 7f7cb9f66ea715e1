import { createManager } from '../e2e/support/api';
import { fillField, getText, openApp, openTab, pressButton } from '../e2e/support/app';
import { ALL_ROLES, definePageScenes, defineScene } from './support/scenes';

const openChains = ({ page, t }) => openTab(page, t('common.tabs.chains'));

const openChain = async context => {
  await openChains(context);
  await pressButton(context.page, /^North Line/);
};

const openStores = async context => {
  await openChain(context);
  // The stores' "See all" is the first only once they have loaded.
  await getText(context.page, /^(Baxtergate|Harbour Road)/).waitFor();
  await context.page
    .getByRole('button', { name: context.t('common.seeAll') })
    .first()
    .click();
};

definePageScenes('chains', { roles: ALL_ROLES, requests: /api\/chains(\?|$)/, open: openChains });

// A detail opens from its list's copy, so its cards show the loading and error states.
definePageScenes('chain', {
  roles: ALL_ROLES,
  requests: /api\/(chains\/|stores|plans|contacts)/,
  open: openChain,
});

defineScene('stores', ['manager'], async context => {
  await openStores(context);
  await context.capture();
  await context.page.getByRole('searchbox').fill('zzz');
  await getText(context.page, context.t('common.noResults.title')).waitFor();
  await context.capture('no-results');
});

definePageScenes('store', {
  roles: ALL_ROLES,
  requests: /api\/(stores\/|tasks|plans)/,
  open: async context => {
    await openStores(context);
    await pressButton(context.page, /^Harbour Road/);
  },
});

defineScene('first-chain', [], async context => {
  const { page, request, t, capture } = context;
  await openApp(page, (await createManager(request)).email);
  await openChains(context);
  await capture('empty');
  await pressButton(page, t('chains.empty.action'));
  await pressButton(page, t('common.save'));
  await capture('chain-form-invalid');
  await fillField(page, t('chains.name'), 'North Line');
  await pressButton(page, t('common.close'));
  await capture('discard');
  await pressButton(page, t('common.discard.cancel'));
  await pressButton(page, t('common.save'));
  await getText(page, t('chains.noStores.message')).waitFor();
  await capture('no-stores');
  await pressButton(page, t('common.moreActions'));
  await capture('menu');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('chains.store.add'));
  await capture('store-form', { isWhole: true });
});
