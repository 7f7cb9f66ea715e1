import { addMember, createManager, createWorkspace, signInToApi } from '../e2e/support/api';
import {
  fillField,
  getText,
  openApp,
  openTab,
  pressButton,
  selectOption,
} from '../e2e/support/app';
import { createAssignedTask, openTask } from '../e2e/support/tasks';
import { captureNoResults, openCardList, openChain, searchList } from './support/navigation';
import { ALL_ROLES, definePageScenes, defineScene, OFFICE_ROLES } from './support/scenes';

const openMore = ({ page, t }) => openTab(page, t('common.tabs.more'));

const openTeam = async context => {
  await openMore(context);
  await pressButton(context.page, context.t('team.summary'));
};

const openMember = async (context, name = /^Sam Ellis/) => {
  await openTeam(context);
  await pressButton(context.page, name);
};

const openInvites = async context => {
  await openTeam(context);
  await context.page.getByRole('checkbox', { name: context.t('team.invites') }).click();
};

const openContacts = async context => {
  await openChain(context);
  await openCardList(context, context.t('team.contacts.title'));
};

defineScene('more', ALL_ROLES, async context => {
  await openMore(context);
  await context.capture();
});

definePageScenes('team', { roles: OFFICE_ROLES, requests: /api\/members(\?|$)/, open: openTeam });

// Opened from a chain's contacts, because the Team list's copy would replace the loading states.
definePageScenes('member', {
  roles: OFFICE_ROLES,
  requests: /api\/members\/./,
  open: async context => {
    await openContacts(context);
    await pressButton(context.page, /^Sam Ellis/);
  },
});

definePageScenes('invites', { roles: OFFICE_ROLES, requests: /api\/invites/, open: openInvites });

definePageScenes('your-invites', {
  roles: ['invited'],
  requests: /api\/me\/invites/,
  open: () => {},
});

defineScene('team--no-results', ['manager'], async context => {
  await openTeam(context);
  await captureNoResults(context);
});

defineScene('member-actions', ['manager'], async context => {
  const { page, t, capture } = context;
  await openMember(context);
  await pressButton(page, t('team.remove.action'));
  await capture('remove');
  await pressButton(page, t('common.cancel'));
  await pressButton(page, t('team.edit.short'));
  await capture('form', { isWhole: true });
  await pressButton(page, `${t('team.stores')}:`);
  await capture('store-picker');
});

defineScene('member-leaving', ['manager'], async context => {
  await openMember(context, /^Colin Reed/);
  await context.capture('', { isWhole: true });
});

defineScene('invite-form', ['manager', 'coordinator'], async context => {
  const { page, t, role, capture } = context;
  await openTeam(context);
  await pressButton(page, t('team.invite.action'));
  await capture();
  if (role === 'manager') {
    await selectOption(page, t('team.role'), t('common.roles.store_employee'));
    await pressButton(page, `${t('team.role')}:`);
    await capture('role-picker');
    await pressButton(page, t('common.close'));
  }
  await pressButton(page, t('team.invite.submit'));
  await capture('invalid');
});

definePageScenes('contacts', {
  roles: ALL_ROLES,
  requests: /api\/contacts/,
  open: openContacts,
  filter: context => searchList(context, 'Sam'),
});

defineScene('contacts--no-results', ['manager'], async context => {
  await openContacts(context);
  await captureNoResults(context);
});

defineScene('joining', [], async ({ page, request, t, capture }) => {
  const { manager, chain, store } = await createWorkspace(request);
  const { email } = await signInToApi(request);
  await openApp(page, email);
  await pressButton(page, t('signIn.organisation.submit'));
  await capture('create-invalid', { isWhole: true });
  await pressButton(page, t('common.moreActions'));
  await capture('account-menu');
  await pressButton(page, t('common.close'), { exact: true });
  await pressButton(page, t('team.accept.check'));
  await capture('no-invites');

  const scope = { role: 'store_employee', chainId: chain.id, storeIds: [store.id] };
  await manager.post('/invites', { email, ...scope });
  await openApp(page, email);
  await capture('invites');
  await pressButton(page, t('team.accept.action'));
  await fillField(page, t('profile.phone'), 'call me');
  await capture('welcome');
  await pressButton(page, t('profile.welcome.submit'));
  await capture('welcome-invalid');
});

defineScene('second-invite', [], async context => {
  const { page, request, t, capture } = context;
  const [own, other] = [await createWorkspace(request), await createWorkspace(request)];
  const { email } = await addMember(request, own.manager, { name: 'Tom Whitfield', role: 'rep' });
  await other.manager.patch(`/organisations/${other.chain.orgId}`, { name: 'Birch Labs' });
  await other.manager.post('/invites', { email, role: 'manager' });
  await openApp(page, email);
  await openMore(context);
  await capture('more');
  await pressButton(page, t('team.accept.view'), { exact: true });
  await capture('', { isWhole: true });
  await pressButton(page, t('common.back'));
  await openInvites(context);
  await capture('team-has-none');
});

defineScene('leaving', [], async ({ page, request, t, capture }) => {
  const { manager, chain } = await createWorkspace(request);
  await manager.patch(`/organisations/${chain.orgId}`, { name: 'Birch Labs' });
  const { email } = await createManager(request);
  await manager.post('/invites', { email, role: 'chain_coordinator', chainId: chain.id });
  await openApp(page, email);
  await capture('dashboard');
  await pressButton(page, t('team.accept.view'), { exact: true });
  await capture('invites', { isWhole: true });
  await pressButton(page, t('team.leave.action'));
  await capture('confirm');
});

defineScene('removed', [], async ({ page, request, t, capture }) => {
  const { manager, employee } = await createAssignedTask(request);
  await openTask(page, employee.email, t('common.tabs.tasks'));
  await page.route(
    '**/api/tasks/*/status',
    async route => {
      await manager.delete(`/members/${employee.uid}`);
      await route.fallback();
    },
    { times: 1 }
  );
  await pressButton(page, t('tasks.start'));
  await getText(page, t('team.unsentWrites', { count: 1 })).waitFor();
  await capture();
  await pressButton(page, t('team.accept.view'), { exact: true });
  await capture('unsent');
});
