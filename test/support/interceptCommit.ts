import { WriteBatch } from 'firebase-admin/firestore';

/**
 * Runs `action` just before a later Firestore write, to reproduce a race exactly. `commitIndex` 0 is
 * the next batch or single write of this process. When `action` rejects, that write fails.
 * Call `jest.restoreAllMocks()` after the test.
 */
export function interceptCommit(action: () => Promise<unknown>, commitIndex = 0): void {
  const commit = WriteBatch.prototype.commit;
  let commitCount = 0;
  jest.spyOn(WriteBatch.prototype, 'commit').mockImplementation(async function (this: WriteBatch) {
    commitCount += 1;
    if (commitCount === commitIndex + 1) await action();
    return commit.call(this);
  });
}
