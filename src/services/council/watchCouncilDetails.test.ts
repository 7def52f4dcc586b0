import { onSnapshot } from 'firebase/firestore';
import { buildCouncilDetails } from '../../../test/support/councilFixtures';
import type { FirebaseClient } from '../firebase/firebaseClient';
import { watchCouncilDetails } from './watchCouncilDetails';

jest.mock('firebase/firestore', () => ({
  doc: (_firestore: unknown, path: string) => path,
  onSnapshot: jest.fn(),
}));

const DETAILS = buildCouncilDetails();
const COUNCIL_PATH = `councils/${DETAILS.council.id}`;
const DOCUMENTS = {
  '': DETAILS.council,
  '/instinct/current': DETAILS.instinct,
  '/verdict/current': DETAILS.verdict,
  ...Object.fromEntries(DETAILS.runs.map((run) => [`/runs/${run.advisor}`, run])),
};

function startWatching({ isSignedIn = true } = {}) {
  const listeners = new Map();
  (onSnapshot as jest.Mock).mockImplementation((path, _options, next, error) => {
    listeners.set(path, { next, error });
  });
  const observer = { onDetails: jest.fn(), onDeleted: jest.fn(), onError: jest.fn() };
  const firebase = { auth: { currentUser: isSignedIn ? {} : null } } as FirebaseClient;
  watchCouncilDetails(firebase, DETAILS.council.id, observer);

  function sendSnapshot(subpath: string, data: unknown, fromCache = false) {
    listeners.get(COUNCIL_PATH + subpath).next({ data: () => data, metadata: { fromCache } });
  }
  return {
    observer,
    sendSnapshot,
    sendAllSnapshots: () =>
      Object.entries(DOCUMENTS).forEach(([subpath, data]) => sendSnapshot(subpath, data)),
    sendError: (code: string) => listeners.get(COUNCIL_PATH).error({ code }),
  };
}

it('reports once, after the server has answered for every document', () => {
  const { observer, sendAllSnapshots } = startWatching();

  sendAllSnapshots();

  expect(observer.onDetails.mock.calls).toEqual([[DETAILS]]);
});

it('keeps the identity of the documents that did not change', () => {
  const { observer, sendAllSnapshots, sendSnapshot } = startWatching();
  sendAllSnapshots();

  sendSnapshot('/runs/claude', { ...DETAILS.runs[1], reasoning: 'New text' });

  const [[before], [after]] = observer.onDetails.mock.calls;
  expect(after.runs[1].reasoning).toBe('New text');
  expect(after.runs[0]).toBe(before.runs[0]);
  expect(after.council).toBe(before.council);
});

it.each([
  { fromCache: true, expectedCount: 0 },
  { fromCache: false, expectedCount: 1 },
])(
  'reports $expectedCount deletions for a missing council with fromCache $fromCache',
  ({ fromCache, expectedCount }) => {
    const { observer, sendAllSnapshots, sendSnapshot } = startWatching();
    sendAllSnapshots();

    sendSnapshot('', undefined, fromCache);

    expect(observer.onDeleted).toHaveBeenCalledTimes(expectedCount);
  },
);

it('reports permission-denied as a deletion', () => {
  const { observer, sendError } = startWatching();

  sendError('permission-denied');

  expect(observer.onDeleted).toHaveBeenCalled();
});

it('does not report permission-denied as a deletion after sign-out', () => {
  const { observer, sendError } = startWatching({ isSignedIn: false });

  sendError('permission-denied');

  expect(observer.onDeleted).not.toHaveBeenCalled();
});

it('reports a document that does not match its schema as an error', () => {
  const { observer, sendSnapshot } = startWatching();

  sendSnapshot('/verdict/current', { recommendation: 7 });

  expect(observer.onError).toHaveBeenCalled();
});
