/**
 * Runs a deletion whose failure must not stop the caller, and reports whether it succeeded. What
 * it leaves is either deleted by the next launch or reported to the tenant.
 */
export async function runCleanup(cleanup: () => void | Promise<void>): Promise<boolean> {
  try {
    await cleanup();
    return true;
  } catch {
    return false;
  }
}

/** Runs every deletion in order, also after a failure, and reports whether all succeeded. */
export async function runCleanups(cleanups: (() => void | Promise<void>)[]): Promise<boolean> {
  const results: boolean[] = [];
  for (const cleanup of cleanups) results.push(await runCleanup(cleanup));
  return results.every(Boolean);
}
