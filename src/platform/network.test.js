import { PLATFORMS, loadAdapter } from '../../test/nativeModules';

const waitForPromises = () =>
  new Promise(resolve => {
    setImmediate(resolve);
  });

describe.each(PLATFORMS)('network on %s', platform => {
  let getCurrentState;
  let listener;
  let network;
  let unsubscribe;

  beforeEach(async () => {
    jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Unexpected request'));
    getCurrentState = jest.fn(async () => ({ type: 'wifi', isConnected: true, details: {} }));
    const RNCNetInfo = { getCurrentState, configure() {}, addListener() {}, removeListeners() {} };
    network = loadAdapter('network', platform, { RNCNetInfo }).createNetwork();
    listener = jest.fn();
    unsubscribe = network.subscribe(listener);
    await waitForPromises();
  });

  afterEach(() => jest.restoreAllMocks());

  test('reports the current state to a new listener', () => {
    expect(listener).toHaveBeenLastCalledWith(true);
  });

  test('sends no reachability request', () => {
    expect(fetch).not.toHaveBeenCalled();
  });

  test.each([
    [{ type: 'none', isConnected: false }, false],
    [{ type: 'unknown', isConnected: null }, true],
  ])('refresh reports %j as %s', async (state, expected) => {
    getCurrentState.mockResolvedValue(state);
    listener.mockClear();

    await network.refresh();

    expect(listener).toHaveBeenLastCalledWith(expected);
  });

  test('reports nothing after unsubscribe', async () => {
    unsubscribe();
    listener.mockClear();

    await network.refresh();

    expect(listener).not.toHaveBeenCalled();
  });
});
