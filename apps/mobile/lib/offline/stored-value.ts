import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { getUserStorageKey } from './storage-keys';
import type { UserContext } from './user-context';

/**
 * One versioned value per user. A storage failure or an unknown format is reported and never
 * thrown, because neither may prevent a stop or an alert.
 */
export function defineStoredValue<T>(name: string, version: number, schema: z.ZodType<T>) {
  const storedSchema = z.object({ version: z.literal(version), value: schema });

  async function readValue({ uid, services }: UserContext): Promise<T | null> {
    try {
      const json = await AsyncStorage.getItem(getUserStorageKey(uid, name));
      return json === null ? null : storedSchema.parse(JSON.parse(json)).value;
    } catch (error) {
      services.errorReporter.report(error);
      return null;
    }
  }

  async function writeValue({ uid, services }: UserContext, value: T): Promise<void> {
    const json = JSON.stringify({ version, value });
    await AsyncStorage.setItem(getUserStorageKey(uid, name), json).catch(
      services.errorReporter.report,
    );
  }

  return { readValue, writeValue };
}
