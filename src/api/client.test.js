import { createApiClient } from './client';

const callWith = (fetch, request = {}) =>
  createApiClient({ apiUrl: 'https://api.test', transport: { fetch, upload: fetch } })({
    url: '/me',
    ...request,
  });

const waitForAbort = ({ signal }) =>
  new Promise((_resolve, reject) => {
    signal.addEventListener('abort', reject);
  });

test.each([200, 302, 403])(
  'a captive portal’s HTML with status %i counts as offline',
  async status => {
    const result = await callWith(
      async () => new Response('<html>Sign in to Wi-Fi</html>', { status })
    );

    expect(result).toEqual({ error: { status: 0, code: 'offline' } });
  }
);

test('a proxy’s error page is an unavailable server', async () => {
  const result = await callWith(async () => new Response('Bad Gateway', { status: 502 }));

  expect(result).toEqual({ error: { status: 0, code: 'server_unavailable' } });
});

test('a request counts as offline after 15 seconds', async () => {
  const result = callWith(waitForAbort);

  await jest.advanceTimersByTimeAsync(15000);

  expect((await result).error.code).toBe('offline');
});

test('an upload is still running just before 120 seconds', async () => {
  const handleResult = jest.fn();
  callWith(waitForAbort, { method: 'POST', onProgress: () => {} }).then(handleResult);

  await jest.advanceTimersByTimeAsync(119000);

  expect(handleResult).not.toHaveBeenCalled();
});
