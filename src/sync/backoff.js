const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30000;

/** A timer whose delay doubles with each `schedule` until `reset`. Jitter spreads many phones. */
export const createBackoffTimer = () => {
  let timer;
  let attemptCount = 0;

  return {
    schedule: callback => {
      const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** attemptCount, MAX_DELAY_MS);
      attemptCount += 1;
      clearTimeout(timer);
      timer = setTimeout(callback, delayMs * (0.5 + Math.random() / 2));
    },
    reset: () => {
      clearTimeout(timer);
      attemptCount = 0;
    },
  };
};
