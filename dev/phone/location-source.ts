import { reloadAppAsync } from 'expo';
import { File, Paths } from 'expo-file-system';

// A file, because the entry point has to choose its location service synchronously.
const realGpsFlagFile = new File(Paths.document, 'use-real-gps');

export const isRealGpsSelected = realGpsFlagFile.exists;

/** Stores the choice and restarts the app with it. */
export async function setRealGpsSelected(isSelected: boolean): Promise<void> {
  if (isSelected === realGpsFlagFile.exists) return;
  if (isSelected) {
    realGpsFlagFile.create();
  } else {
    realGpsFlagFile.delete();
  }
  await reloadAppAsync();
}
