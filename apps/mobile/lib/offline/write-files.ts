import { isLocalUri } from '../media/local-uri';
import { writeSchema, type Write } from './write';

export interface UploadedFile {
  uri: string;
  url: string;
}

function mapWriteValues(write: Write, mapValue: (value: unknown) => unknown): Write {
  const json = JSON.stringify(write, (_key, value: unknown) => mapValue(value));
  return writeSchema.parse(JSON.parse(json));
}

export function listFileUris({ uploads, followUp }: Write): string[] {
  return [...uploads, ...(followUp?.uploads ?? [])].map(({ uri }) => uri);
}

/** A copy of `write` in which every string that is a key of `replacements` has that key's value. */
export function replaceUris(write: Write, replacements: ReadonlyMap<unknown, string>): Write {
  return mapWriteValues(write, (value) => replacements.get(value) ?? value);
}

/** Refers to `files` by URL and drops their uploads. Returns `write` itself if it names none. */
export function replaceUploadedUris(write: Write, files: UploadedFile[]): Write {
  if (files.length === 0) return write;
  const json = JSON.stringify(write);
  if (!files.some(({ uri }) => json.includes(JSON.stringify(uri)))) return write;

  const urlByUri = new Map(files.map(({ uri, url }) => [uri, url]));
  const removeUploads = (part: Write) => ({
    ...part,
    uploads: part.uploads.filter(({ uri }) => !urlByUri.has(uri)),
  });
  const followUp = write.followUp && removeUploads(write.followUp);
  return replaceUris({ ...removeUploads(write), followUp }, urlByUri);
}

/** An edit can remove a list item whose file was never uploaded, and that the server never had. */
export function removeLocalListItems(write: Write): Write {
  const isLocal = (item: unknown) => typeof item === 'string' && isLocalUri(item);
  return mapWriteValues(write, (value) =>
    Array.isArray(value) ? value.filter((item) => !isLocal(item)) : value,
  );
}
