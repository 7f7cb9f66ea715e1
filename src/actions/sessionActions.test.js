import { act, screen } from '@testing-library/react-native';

import { SIGN_IN_CODE } from '../../test/fakeApi/handlers/auth';
import { addChain } from '../../test/fakeApi/handlers/chains';
import { addMember } from '../../test/fakeApi/handlers/team';
import {
  fillField,
  pressLabel,
  pressText,
  renderApp,
  restartApp,
  setConnected,
} from '../../test/renderApp';
import { createWorkspace } from '../../test/workspace';

const readStorage = async ({ platform: { sessionStorage, queueStorage, cacheStorage } }) => {
  const readValues = async storage => storage.getMany(await storage.getAllKeys());
  const contents = await Promise.all([sessionStorage, queueStorage, cacheStorage].map(readValues));
  return JSON.stringify(contents);
};

/** Starts a manager's app, with the competing chain Green Cross on screen and on disk. */
const openBothChains = async () => {
  const workspace = await createWorkspace();
  addChain(workspace.db, { name: 'Green Cross' });
  await renderApp(workspace);
  await pressLabel('Chains');
  await screen.findByText('Green Cross');
  expect(await readStorage(workspace)).toContain('Green Cross');
  return workspace;
};

const reconnect = async workspace => {
  await setConnected(workspace, false);
  await setConnected(workspace, true);
};

test('a narrower scope removes the other chain from the phone', async () => {
  const workspace = await openBothChains();
  const scope = { role: 'chain_coordinator', chainId: workspace.chain.id };
  Object.assign(workspace.user.membership, scope);

  await reconnect(workspace);

  await screen.findByText('Your role or access in Alder Pharma has changed.');
  expect(await readStorage(workspace)).not.toContain('Green Cross');
});

test('a removal is explained and leaves no workspace data on the phone', async () => {
  const workspace = await openBothChains();
  workspace.user.membership = null;

  await reconnect(workspace);

  await screen.findByText('You no longer belong to Alder Pharma.');
  expect(await readStorage(workspace)).not.toMatch(/Alder Pharma|North Line|Green Cross/);
});

describe('a manager signs out with a request in flight, and an employee signs in', () => {
  const switchUser = async () => {
    const workspace = await openBothChains();
    const { api, db, chain, store } = workspace;
    const scope = { role: 'store_employee', chainId: chain.id, storeIds: [store.id] };
    const employee = addMember(db, { name: 'Sam Ellis', ...scope });
    let releaseReply;
    const release = new Promise(resolve => {
      releaseReply = resolve;
    });
    api.intercept('getChain', async respond => {
      const reply = respond();
      await release;
      return reply;
    });
    await pressText('Green Cross');
    await pressLabel('Back');
    await pressLabel('More');
    await pressText('Sign out');
    await pressText('Sign out');
    await fillField('Work e-mail', employee.email);
    await pressText('Send code');
    await fillField('Six-digit code', SIGN_IN_CODE);
    await pressLabel('Chains');
    await screen.findByText('North Line');
    await act(async () => releaseReply());
    return { ...workspace, employee };
  };

  test('nothing of the manager’s is stored', async () => {
    const workspace = await switchUser();

    expect(await readStorage(workspace)).not.toMatch(/Green Cross|maya@example\.com/);
  });

  test('nothing of the manager’s is shown offline', async () => {
    const workspace = await switchUser();
    await setConnected(workspace, false);

    await restartApp(workspace);
    await pressLabel('Chains');

    await screen.findByText('North Line');
    expect(screen.queryByText('Green Cross', { includeHiddenElements: true })).toBeNull();
  });

  test('the manager’s request is not sent again', async () => {
    const workspace = await switchUser();

    await reconnect(workspace);

    const calls = workspace.api.getCalls('getChain');
    const otherChainCalls = calls.filter(({ path }) => path.id !== workspace.chain.id);
    expect(otherChainCalls.map(({ user }) => user)).not.toContain(workspace.employee);
  });
});
