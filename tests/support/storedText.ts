import AsyncStorage from '@react-native-async-storage/async-storage';

/** Everything in AsyncStorage, as one string. */
export async function readStoredText() {
  return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).flat().join('\n');
}
