// The long jobs that are under way, so that a wipe can stop them before it erases anything.

const running = new Map<AbortController, Promise<unknown>>();

/** `stopJobs` aborts the controller, and waits for the work to end. */
export async function asRunningJob<T>(
  work: () => Promise<T>,
  controller = new AbortController(),
): Promise<T> {
  const outcome = work();
  running.set(controller, outcome);
  try {
    return await outcome;
  } finally {
    running.delete(controller);
  }
}

export async function stopJobs(): Promise<void> {
  while (running.size) {
    for (const controller of running.keys()) controller.abort();
    await Promise.allSettled(running.values());
  }
}
