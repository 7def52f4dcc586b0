import { onSnapshot } from 'firebase/firestore';
import type { FirebaseClient } from '../firebase/firebaseClient';
import { watchUser } from './userDocument';

jest.mock('firebase/firestore', () => ({ doc: jest.fn(), onSnapshot: jest.fn() }));

function deliverSnapshot({ data, fromCache }: { data?: object; fromCache: boolean }) {
  const observer = {
    onUser: jest.fn(),
    onReachabilityChange: jest.fn(),
    onAccountDeleted: jest.fn(),
  };
  watchUser({} as FirebaseClient, 'user-1', observer);
  const [, , onNext] = (onSnapshot as jest.Mock).mock.lastCall;
  onNext({ metadata: { fromCache }, exists: () => data !== undefined, data: () => data });
  return observer;
}

it('reports a deleted account when the server has no document', () => {
  expect(deliverSnapshot({ fromCache: false }).onAccountDeleted).toHaveBeenCalledTimes(1);
});

it('does not report a deleted account for a missing document with fromCache', () => {
  expect(deliverSnapshot({ fromCache: true }).onAccountDeleted).not.toHaveBeenCalled();
});

it('ignores a document that does not match its schema', () => {
  const observer = deliverSnapshot({ data: { plan: 'unknown' }, fromCache: false });

  expect(observer.onUser).not.toHaveBeenCalled();
});
