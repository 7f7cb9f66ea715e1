import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** Separate databases, so that clearing or filling the cache cannot affect unsent writes. */
export function createStorages() {
  return {
    sessionStorage: createAsyncStorage('session'),
    queueStorage: createAsyncStorage('queue'),
    cacheStorage: createAsyncStorage('cache'),
  };
}
