import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import type { Services } from '../../services/services';
import { getUserStorageKey } from './storage-keys';

interface StorageContext {
  uid: string;
  services: Pick<Services, 'errorReporter'>;
}

const storedSchema = z.object({ version: z.number(), value: z.unknown() });

/** By stored version, the function that converts its value to the current version. */
type ValueMigrations = Partial<Record<number, (value: unknown) => unknown>>;

/**
 * One versioned value per user. A storage failure or an unknown format is reported and never
 * thrown, because neither may prevent a stop or an alert.
 */
export function defineStoredValue<T>(
  name: string,
  version: number,
  schema: z.ZodType<T>,
  migrations: ValueMigrations = {},
) {
  function parseValue(json: string): T {
    const stored = storedSchema.parse(JSON.parse(json));
    if (stored.version === version) return schema.parse(stored.value);
    const migrateValue = migrations[stored.version];
    if (!migrateValue)
      throw new Error(`Stored value "${name}" has unknown version ${stored.version}`);
    return schema.parse(migrateValue(stored.value));
  }

  async function readValue({ uid, services }: StorageContext): Promise<T | null> {
    try {
      const json = await AsyncStorage.getItem(getUserStorageKey(uid, name));
      return json === null ? null : parseValue(json);
    } catch (error) {
      services.errorReporter.report(error);
      return null;
    }
  }

  async function writeValue({ uid, services }: StorageContext, value: T): Promise<void> {
    const json = JSON.stringify({ version, value });
    await AsyncStorage.setItem(getUserStorageKey(uid, name), json).catch(
      services.errorReporter.report,
    );
  }

  async function removeValue({ uid, services }: StorageContext): Promise<void> {
    await AsyncStorage.removeItem(getUserStorageKey(uid, name)).catch(
      services.errorReporter.report,
    );
  }

  return { readValue, writeValue, removeValue };
}
