import NetInfo from '@react-native-community/netinfo';

export function watchConnection(onChange: (isConnected: boolean) => void): () => void {
  // The reachability probe would call a third-party host; Firestore's own state covers reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
