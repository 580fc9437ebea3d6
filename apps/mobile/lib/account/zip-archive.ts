import { chunk } from 'es-toolkit/array/chunk';
import { strToU8, Zip, ZipPassThrough } from 'fflate';

/** How many entries are read at once, and so held in memory. */
const READ_CONCURRENCY = 6;

export interface ArchiveEntry {
  path: string;
  /** Resolves to null when the entry is to be left out. */
  readContent: () => Promise<Uint8Array | null>;
}

export interface ArchiveProgress {
  writtenCount: number;
  totalCount: number;
}

export function createJsonEntry(path: string, value: unknown): ArchiveEntry {
  return { path, readContent: async () => strToU8(JSON.stringify(value, null, 2)) };
}

/** Streams a ZIP archive to `writeChunk`. Nothing is deflated: photos and PDFs are compressed. */
export async function writeZipArchive(
  entries: ArchiveEntry[],
  writeChunk: (bytes: Uint8Array) => void,
  onProgress: (progress: ArchiveProgress) => void,
): Promise<void> {
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    writeChunk(bytes);
  });
  let writtenCount = 0;
  for (const batch of chunk(entries, READ_CONCURRENCY)) {
    onProgress({ writtenCount, totalCount: entries.length });
    const contents = await Promise.all(batch.map((entry) => entry.readContent()));
    for (const [index, content] of contents.entries()) {
      if (content === null) continue;
      const file = new ZipPassThrough(batch[index].path);
      zip.add(file);
      file.push(content, true);
    }
    writtenCount += batch.length;
  }
  zip.end();
  onProgress({ writtenCount, totalCount: entries.length });
}
