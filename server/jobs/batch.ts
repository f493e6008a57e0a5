/** Keeps each run of a job far shorter than the time after which it counts as abandoned. */
export const BATCH_SIZE = 500;

/** Whether a job should run again at once. */
export interface JobProgress {
  hasMore: boolean;
}

export async function workThrough<Item>(
  batch: Item[],
  work: (item: Item) => Promise<unknown>,
): Promise<JobProgress> {
  for (const item of batch) {
    await work(item);
  }
  return { hasMore: batch.length === BATCH_SIZE };
}
