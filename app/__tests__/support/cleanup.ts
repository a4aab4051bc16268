const cleanups = [];

/** Runs `cleanup` when the current test ends, before the cleanups that were added earlier. */
export function addCleanup(cleanup) {
  cleanups.push(cleanup);
}

export async function runCleanups() {
  for (const cleanup of cleanups.splice(0).reverse()) {
    await cleanup();
  }
}
