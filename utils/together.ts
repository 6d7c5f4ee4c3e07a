/** As Promise.all, but all have ended before any failure is passed on. */
export async function together<Tasks extends Promise<unknown>[]>(
  ...tasks: Tasks
): Promise<{ [At in keyof Tasks]: Awaited<Tasks[At]> }> {
  await Promise.allSettled(tasks);
  return Promise.all(tasks);
}
