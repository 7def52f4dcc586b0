import { onLog } from 'firebase/app';
import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';

/**
 * The emulator sometimes corrupts its gRPC Listen stream. The SDK takes the garbled frame length for
 * RESOURCE_EXHAUSTED and waits a minute to reconnect; cycling the network reconnects at once.
 */
export function recoverListenStream(firestore: Firestore) {
  onLog(
    ({ message }) => {
      if (!message.includes('Using maximum backoff delay')) return;
      void disableNetwork(firestore).then(() => enableNetwork(firestore));
    },
    { level: 'error' },
  );
}
