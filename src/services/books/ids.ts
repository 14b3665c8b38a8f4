/**
 * Makes ids that sort in the order they were made, which keeps inserts quick and backups small.
 * The tag tells one run of the app from another, so two devices do not make the same id.
 */
export function createIdMaker(now: () => Date): () => string {
  const tag = Math.random().toString(36).slice(2, 8).padEnd(6, '0');
  let last = 0;
  return () => {
    last = Math.max(last + 1, now().getTime() * 100);
    return last.toString(36).padStart(10, '0') + tag;
  };
}
