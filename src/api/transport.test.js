import { networkTransport } from './transport';

// The events with which React Native's XMLHttpRequest can end, each followed by `loadend`.
test.each(['error', 'abort', 'timeout'])('an upload rejects after the %s event', async name => {
  const xhr = { upload: {}, open: jest.fn(), setRequestHeader: jest.fn(), send: jest.fn() };
  global.XMLHttpRequest = jest.fn(() => xhr);
  const request = new Request('https://api.test/attachments', { method: 'POST' });
  const upload = networkTransport.upload(request, { body: {}, signal: request.signal });

  xhr[`on${name}`]?.();
  xhr.onloadend?.();

  await expect(upload).rejects.toThrow('Upload to https://api.test/attachments failed');
});
