import NetInfo from '@react-native-community/netinfo';
import { Linking } from 'react-native';

type Listener<Event> = (event: Event) => void;

/** Stands in for the phone's connection and incoming links. Each call replaces the previous device. */
export function mockDevice(initialUrl: string | null, isInitiallyOffline: boolean) {
  const connectionListeners = new Set<Listener<unknown>>();
  const urlListeners = new Set<Listener<{ url: string }>>();
  let isOffline = isInitiallyOffline;

  globalThis.fetch = (...args) =>
    isOffline
      ? Promise.reject(new TypeError('Network request failed'))
      : globalThis.nodeFetch(...args);

  jest.mocked(NetInfo.addEventListener).mockImplementation((listener) => {
    connectionListeners.add(listener);
    listener({ isConnected: !isOffline });
    return () => connectionListeners.delete(listener);
  });
  jest.mocked(Linking.getInitialURL).mockResolvedValue(initialUrl);
  jest.mocked(Linking.openURL).mockReset().mockResolvedValue(true);
  jest.mocked(Linking.addEventListener).mockImplementation((_type, listener) => {
    urlListeners.add(listener);
    return { remove: () => urlListeners.delete(listener) };
  });

  return {
    setOffline(nextIsOffline: boolean) {
      isOffline = nextIsOffline;
      connectionListeners.forEach((listener) => listener({ isConnected: !isOffline }));
    },
    openUrl: (url: string) => urlListeners.forEach((listener) => listener({ url })),
  };
}
