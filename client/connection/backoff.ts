const FIRST_DELAY = 500;
const LONGEST_DELAY = 10_000;

/** Schedules one retry at a time, each waiting twice as long as the last. */
export function createBackoff() {
  let delay = FIRST_DELAY;
  let timer: ReturnType<typeof setTimeout> | undefined;

  return {
    retryLater(retry: () => void) {
      timer ??= setTimeout(() => {
        timer = undefined;
        delay = Math.min(delay * 2, LONGEST_DELAY);
        retry();
      }, delay);
    },
    reset() {
      if (timer) {
        clearTimeout(timer);
      }
      timer = undefined;
      delay = FIRST_DELAY;
    },
  };
}
