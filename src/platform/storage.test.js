import { createStorages } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest')
);

test('clearing the cache keeps the session and the queue', async () => {
  const { sessionStorage, queueStorage, cacheStorage } = createStorages();
  await sessionStorage.setItem('state', 'token');
  await queueStorage.setItem('state', 'writes');

  await cacheStorage.clear();

  expect(await sessionStorage.getItem('state')).toBe('token');
  expect(await queueStorage.getItem('state')).toBe('writes');
});
