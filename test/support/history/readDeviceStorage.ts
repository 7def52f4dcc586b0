import AsyncStorage from '@react-native-async-storage/async-storage';

/** Every stored key and value as one string, to search or to measure. */
export async function readDeviceStorage(): Promise<string> {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.flat().join('');
}
