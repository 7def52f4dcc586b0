import { WriteBatch } from 'firebase-admin/firestore';

/**
 * Runs `action` once, just before a later Firestore write, to reproduce a race exactly. `commitIndex`
 * 0 is the next batch or single write of this process. When `action` rejects, that write fails.
 */
export function interceptCommit(action: () => Promise<unknown>, commitIndex = 0): void {
  const commit = WriteBatch.prototype.commit;
  const spy = jest.spyOn(WriteBatch.prototype, 'commit');
  spy.mockImplementation(async function (this: WriteBatch) {
    if (spy.mock.calls.length > commitIndex) {
      spy.mockRestore();
      await action();
    }
    return commit.call(this);
  });
}
