import { randomUUID } from 'expo-crypto';

/** Holds the start, so that the name of a track's file tells which page of records it belongs to. */
export function createRecordId(startedAt: number): string {
  return `${startedAt}-${randomUUID()}`;
}

export function parseStartedAt(recordId: string): number {
  return Number(recordId.split('-')[0]);
}
