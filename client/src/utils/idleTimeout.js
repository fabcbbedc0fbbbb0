/** An abort signal that fires after `timeoutMs` without a call to `restart`. */
export const createIdleTimeout = (timeoutMs) => {
  const controller = new AbortController();
  let timer;
  const clear = () => clearTimeout(timer);
  const abort = () => {
    clear();
    controller.abort();
  };
  const restart = () => {
    clear();
    timer = setTimeout(abort, timeoutMs);
  };
  restart();
  return { signal: controller.signal, restart, clear, abort };
};
