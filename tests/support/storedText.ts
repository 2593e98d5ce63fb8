import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

/** Everything in AsyncStorage, as one string. */
export async function readStoredText() {
  return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).flat().join('\n');
}

export async function waitForStoredText(text: string) {
  await waitFor(async () => expect(await readStoredText()).toContain(text));
}
