import { onSnapshot } from 'firebase/firestore';
import { buildCouncilDetails } from '../../../test/support/councilFixtures';
import type { FirebaseClient } from '../firebase/firebaseClient';
import { watchCouncilDetails } from './watchCouncilDetails';

jest.mock('firebase/firestore', () => ({
  doc: () => 'council',
  collection: (_councilRef: unknown, name: string) => name,
  onSnapshot: jest.fn(),
}));

const DETAILS = buildCouncilDetails();

function startWatching({ isSignedIn = true } = {}) {
  const listeners = new Map();
  (onSnapshot as jest.Mock).mockImplementation((name, _options, next, error) => {
    listeners.set(name, { next, error });
  });
  const observer = { onDetails: jest.fn(), onDeleted: jest.fn(), onError: jest.fn() };
  const firebase = { auth: { currentUser: isSignedIn ? {} : null } } as FirebaseClient;
  watchCouncilDetails(firebase, DETAILS.council.id, observer);

  function sendCouncil(data: unknown, { fromCache = false } = {}) {
    const exists = () => data !== undefined;
    listeners.get('council').next({ exists, data: () => data, metadata: { fromCache } });
  }

  function sendChanges(
    name: string,
    documents: object,
    { fromCache = false, type = 'added' } = {},
  ) {
    const changes = Object.entries(documents).map(([id, data]) => ({
      type,
      doc: { id, data: () => data },
    }));
    listeners.get(name).next({ docChanges: () => changes, metadata: { fromCache } });
  }

  function sendAllParts() {
    sendCouncil(DETAILS.council);
    sendChanges('runs', Object.fromEntries(DETAILS.runs.map((run) => [run.advisor, run])));
    sendChanges('instinct', { current: DETAILS.instinct });
    sendChanges('verdict', { current: DETAILS.verdict });
  }

  const sendError = (code: string) => listeners.get('council').error({ code });
  return { observer, sendCouncil, sendChanges, sendAllParts, sendError };
}

it('reports once, after the server has answered for every part', () => {
  const { observer, sendAllParts } = startWatching();

  sendAllParts();

  expect(observer.onDetails.mock.calls).toEqual([[DETAILS]]);
});

it('keeps the identity of the documents that did not change', () => {
  const { observer, sendAllParts, sendChanges } = startWatching();
  sendAllParts();

  sendChanges('runs', { claude: { ...DETAILS.runs[1], reasoning: 'New text' } });

  const [[before], [after]] = observer.onDetails.mock.calls;
  expect(after.runs[1].reasoning).toBe('New text');
  expect(after.runs[0]).toBe(before.runs[0]);
  expect(after.council).toBe(before.council);
});

it('reports a change from the cache only after the server confirms it', () => {
  const { observer, sendAllParts, sendChanges } = startWatching();
  sendAllParts();
  observer.onDetails.mockClear();

  sendChanges('instinct', { current: DETAILS.instinct }, { type: 'removed', fromCache: true });
  expect(observer.onDetails).not.toHaveBeenCalled();
  sendChanges('instinct', {});

  expect(observer.onDetails).toHaveBeenCalledWith({ ...DETAILS, instinct: null });
});

it.each([
  { fromCache: true, expectedCount: 0 },
  { fromCache: false, expectedCount: 1 },
])(
  'reports $expectedCount deletions for a missing council with fromCache $fromCache',
  ({ fromCache, expectedCount }) => {
    const { observer, sendCouncil } = startWatching();

    sendCouncil(undefined, { fromCache });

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
  const { observer, sendChanges } = startWatching();

  sendChanges('verdict', { current: { recommendation: 7 } });

  expect(observer.onError).toHaveBeenCalled();
});
