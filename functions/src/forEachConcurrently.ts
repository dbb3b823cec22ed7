import { Readable } from 'node:stream';

const CONCURRENCY = 16;

/** Runs `task` for every item, several at once. A failure stops no other item; the first is thrown at the end. */
export async function forEachConcurrently<Item>(
  items: Iterable<Item> | AsyncIterable<Item>,
  task: (item: Item) => Promise<unknown>,
): Promise<void> {
  const errors: unknown[] = [];
  await Readable.from(items).forEach(
    async (item: Item) => {
      await task(item).catch((error: unknown) => errors.push(error));
    },
    { concurrency: CONCURRENCY },
  );
  if (errors.length > 0) throw errors[0];
}
