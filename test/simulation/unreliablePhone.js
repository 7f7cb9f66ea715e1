import { setTimeout as sleep } from 'node:timers/promises';

import { buildErrorResponse } from '../fakeApi';
import { createFakePlatform } from '../fakePlatform';
import { advanceClock, startStore } from '../startStore';

const DISK_CRASH_PROBABILITY = 0.01;

const waitForever = () => new Promise(() => {});

const dropConnection = () => {
  throw new TypeError('Network request failed');
};

// Each takes `{forward, crash}`; `forward()` delivers the request to the real server.
const FAULTS = [
  ['dropped request', 0.05, dropConnection],
  ['lost response', 0.05, ({ forward }) => forward().then(dropConnection)],
  ['401', 0.005, () => buildErrorResponse(401, 'unauthorized')],
  ['429', 0.02, () => buildErrorResponse(429, 'too_many_requests')],
  ['500', 0.02, () => buildErrorResponse(500, 'server_error')],
  ['503', 0.02, () => buildErrorResponse(503, 'server_unavailable')],
  ['proxy 502', 0.02, () => new Response('<h1>Bad Gateway</h1>', { status: 502 })],
  ['captive portal', 0.03, () => new Response('<html>Sign in to Wi-Fi</html>')],
  ['crash before request', 0.005, ({ crash }) => crash()],
  ['crash before response', 0.01, ({ forward, crash }) => forward().then(crash)],
];

const pickFault = random => {
  let remainder = random();
  return FAULTS.find(([, probability]) => {
    remainder -= probability;
    return remainder < 0;
  });
};

/** The app's real store on a phone whose requests fail and whose process dies at random. */
export const createUnreliablePhone = ({ apiUrl, random }) => {
  const platform = createFakePlatform();
  const faultCounts = {};
  let openRequestCount = 0;
  let launch = { isAlive: false };

  const countFault = name => {
    faultCounts[name] = (faultCounts[name] ?? 0) + 1;
  };

  const forwardRequest = async request => {
    openRequestCount += 1;
    try {
      const response = await fetch(request);
      return new Response(await response.text(), { status: response.status });
    } finally {
      openRequestCount -= 1;
    }
  };

  // A dead process completes nothing, so its pending calls never settle.
  const startApp = async () => {
    const current = { isAlive: true };
    let signalCrash;
    current.crashed = new Promise(resolve => {
      signalCrash = resolve;
    });
    const crash = () => {
      current.isAlive = false;
      current.app?.stop();
      signalCrash();
      return waitForever();
    };

    const sendRequest = async request => {
      if (!current.isAlive) return waitForever();
      const forward = () => forwardRequest(request);
      const [name, , applyFault = forward] = pickFault(random) ?? [];
      if (name) countFault(name);
      return applyFault({ forward, crash });
    };

    const guardWrite = (write, crashProbability) => async value => {
      if (!current.isAlive) return waitForever();
      if (random() >= crashProbability) return write(value);
      countFault('crash before disk write');
      return crash();
    };
    const guardStorage = (storage, crashProbability = 0) => ({
      ...storage,
      setMany: guardWrite(storage.setMany, crashProbability),
      removeMany: guardWrite(storage.removeMany, crashProbability),
    });

    current.app = await startStore({
      apiUrl,
      transport: { fetch: sendRequest, upload: sendRequest, openSocket: () => ({ close() {} }) },
      platform: {
        ...platform,
        sessionStorage: guardStorage(platform.sessionStorage),
        cacheStorage: guardStorage(platform.cacheStorage),
        queueStorage: guardStorage(platform.queueStorage, DISK_CRASH_PROBABILITY),
      },
    });
    if (!current.isAlive) current.app.stop();
    return current;
  };

  return {
    platform,
    faultCounts,
    /** Resolves to the running app, relaunching it after a crash. */
    getApp: async () => {
      while (!launch.isAlive) launch = await startApp();
      return launch.app;
    },
    /** Resolves to true once `promise` does, or to false if the app dies first. */
    completesBeforeCrash: promise =>
      Promise.race([promise.then(() => true), launch.crashed.then(() => false)]),
    /** Lets real requests progress. Backoff runs on the fake clock, which waits for them. */
    tick: () => (openRequestCount > 0 ? sleep(2) : advanceClock(500)),
    stop: () => launch.app.stop(),
  };
};
