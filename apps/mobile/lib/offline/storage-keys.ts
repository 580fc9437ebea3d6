import AsyncStorage from '@react-native-async-storage/async-storage';

/** Every stored value of a user has this prefix, so that sign-out can remove them all. */
export function getUserStorageKey(uid: string, name: string): string {
  return `users/${uid}/${name}`;
}

export async function listStorageKeys(prefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}

export async function removeStorageKeys(prefix: string): Promise<void> {
  await AsyncStorage.multiRemove(await listStorageKeys(prefix));
}
