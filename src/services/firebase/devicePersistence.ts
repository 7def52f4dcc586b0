import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence, type Persistence } from 'firebase/auth';

/** Keeps the session across restarts. */
export function createDevicePersistence(): Persistence {
  return getReactNativePersistence(AsyncStorage);
}
