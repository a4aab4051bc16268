/** Overlaps hashing with I/O, and leaves libuv threads free for the database. */
const FILE_CONCURRENCY = 3;

/**
 * Runs a file operation on each item. The first error ends the iteration, and is thrown once the
 * operations that were running have ended.
 */
export async function forEachConcurrently<Item>(
  items: AsyncGenerator<Item>,
  operation: (item: Item) => Promise<void>,
): Promise<void> {
  const workers = Array.from({ length: FILE_CONCURRENCY }, async () => {
    // The loops share one generator, which an error in any of them closes.
    for await (const item of items) {
      await operation(item);
    }
  });
  await Promise.all(workers).finally(() => Promise.allSettled(workers));
}
