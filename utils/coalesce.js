/**
 * Runs an async task one at a time. Calls made while it runs share one further run,
 * so each caller's promise settles after a run that started later than its call.
 */
export const coalesce = (task) => {
  let running = Promise.resolve();
  let queued = null;
  const start = () => {
    queued = null;
    return task();
  };
  return () => {
    queued ??= running = running.then(start, start);
    return queued;
  };
};
