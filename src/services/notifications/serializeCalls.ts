/** Wraps `task` so that calls run one at a time, and a queued call is skipped for a newer one. */
export function serializeCalls<Input>(
  task: (input: Input) => Promise<void>,
): (input: Input) => Promise<void> {
  let queue = Promise.resolve();
  let latestCallNumber = 0;

  return input => {
    const callNumber = ++latestCallNumber;
    const result = queue.then(async () => {
      if (callNumber === latestCallNumber) await task(input);
    });
    // The caller receives a rejection through `result`, and later calls still run.
    queue = result.catch(() => {});
    return result;
  };
}
