import { exportAccountDataContract } from '@crosspaws/domain/account/account-data';
import { toCalendarDate } from '@crosspaws/domain/core/calendar-date';
import { cloneDeepWith } from 'es-toolkit/object/cloneDeepWith';
import type { MediaStore } from '../../services/media-store/media-store';
import { callFunction } from '../firebase/call-function';
import { toCallableError } from '../firebase/errors';
import type { Session } from '../offline/session';
import { listTrackEntries } from '../walk-history/track-files';
import { storedRecentDestinations } from '../walking/recent-destinations';
import {
  createJsonEntry,
  writeZipArchive,
  type ArchiveEntry,
  type ArchiveProgress,
} from './zip-archive';

interface DownloadOptions {
  signal: AbortSignal;
  onProgress: (progress: ArchiveProgress) => void;
}

async function listUnsentChangeEntries({ outbox }: Session): Promise<ArchiveEntry[]> {
  const writes = outbox.store.getState().entries.map(({ write }) => write);
  const changes = writes
    .filter(({ isSilent }) => !isSilent)
    .map(({ title, text }) => ({ title, text }));
  return changes.length > 0 ? [createJsonEntry('unsent-changes.json', changes)] : [];
}

async function listRecentDestinationEntries(session: Session): Promise<ArchiveEntry[]> {
  const entries = await storedRecentDestinations.readValue(session);
  return entries ? [createJsonEntry('recent-destinations.json', entries)] : [];
}

/** One function for each kind of data that is kept only on the phone. */
const LOCAL_DATA_EXPORTERS: ((session: Session) => Promise<ArchiveEntry[]>)[] = [
  listUnsentChangeEntries,
  listTrackEntries,
  listRecentDestinationEntries,
];

function getArchivePath(url: string): string {
  return `files/${url.slice(url.lastIndexOf('/') + 1)}`;
}

/** A file can be removed, or its record closed to the user, after the server has listed it. */
function createFileEntry(mediaStore: MediaStore, url: string, signal: AbortSignal): ArchiveEntry {
  return {
    path: getArchivePath(url),
    readContent: () =>
      mediaStore.readFile(url, signal).catch((error: unknown) => {
        if (toCallableError(error).code === 'not-found') return null;
        throw error;
      }),
  };
}

/** Shares one ZIP archive. In its `data.json`, each file's URL is its path in the archive. */
export async function shareAccountData(
  session: Session,
  { signal, onProgress }: DownloadOptions,
): Promise<void> {
  const { firebase, mediaStore, shareSheet } = session.services;
  const { fileUrls, ...data } = await callFunction(firebase, exportAccountDataContract, {});
  const pathsByUrl = new Map<unknown, string>(fileUrls.map((url) => [url, getArchivePath(url)]));
  const localEntries = await Promise.all(LOCAL_DATA_EXPORTERS.map((exporter) => exporter(session)));
  const entries = [
    createJsonEntry(
      'data.json',
      cloneDeepWith(data, (value: unknown) => pathsByUrl.get(value)),
    ),
    ...localEntries.flat(),
    ...fileUrls.map((url) => createFileEntry(mediaStore, url, signal)),
  ];
  await shareSheet.shareZip(
    `crosspaws-${toCalendarDate(data.exportedAt)}.zip`,
    async (writeChunk) => {
      await writeZipArchive(entries, writeChunk, onProgress);
      if (signal.aborted) throw new Error('The data download was aborted');
    },
  );
}
