import { createManager } from '../e2e/support/api';
import { fillField, getText, openApp, openTab, pressButton } from '../e2e/support/app';
import { captureNoResults, openCardList, openChain, searchList } from './support/navigation';
import { STATE_HANDLERS } from './support/responses';
import {
  ALL_ROLES,
  definePageScenes,
  defineScene,
  defineWorkspaceScene,
  goOffline,
} from './support/scenes';

const openChains = ({ page, t }) => openTab(page, t('common.tabs.chains'));

const openStores = async context => {
  await openChain(context);
  await openCardList(context, context.t('chains.stores'));
};

definePageScenes('chains', { roles: ALL_ROLES, requests: /api\/chains(\?|$)/, open: openChains });

// A detail opens from its list's copy, so its cards show the loading and error states.
definePageScenes('chain', {
  roles: ALL_ROLES,
  requests: /api\/(chains\/|stores|plans|contacts)/,
  open: openChain,
});

defineScene('chains--no-results', ['manager'], async context => {
  await openChains(context);
  await captureNoResults(context);
});

definePageScenes('stores', {
  roles: ALL_ROLES,
  requests: /api\/stores\?/,
  open: openStores,
  filter: searchList,
});

defineScene('stores--no-results', ['manager'], async context => {
  await openStores(context);
  await captureNoResults(context);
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

defineWorkspaceScene('store-form', ['manager'], async context => {
  const { page, t, user, capture } = context;
  await openApp(page, user.email);
  await openChain(context);
  await pressButton(page, /^Store 12/);
  await pressButton(page, t('chains.store.edit'));
  await capture('edit', { isWhole: true });
  await fillField(page, t('chains.store.city'), 'Kingston upon Hull');
  await page.route(/api\/stores\/./, STATE_HANDLERS.error);
  await pressButton(page, t('common.save'));
  await page.getByRole('alert').waitFor();
  await capture('save-failed');
  await goOffline(page);
  await capture('offline');
  await page.context().setOffline(false);
  await page.route(/api\/stores\/./, STATE_HANDLERS.loading);
  await pressButton(page, t('common.save'));
  await capture('saving');
});

defineWorkspaceScene('chain-archive', ['manager'], async context => {
  const { page, t, user, workspace, capture } = context;
  await user.patch(`/stores/${workspace.store.id}`, { status: 'closed' });
  await openApp(page, user.email);
  await openChain(context);
  await pressButton(page, /^Store 12/);
  await capture('closed-store', { isWhole: true });
  await pressButton(page, t('common.back'));
  await pressButton(page, t('common.moreActions'));
  await pressButton(page, t('chains.archive.action'));
  await capture('confirm');
  await pressButton(page, t('chains.archive.confirm'));
  await getText(page, t('chains.archivedNotice')).waitFor();
  await capture('archived', { isWhole: true });
  await pressButton(page, t('common.back'));
  await capture('list');
});
