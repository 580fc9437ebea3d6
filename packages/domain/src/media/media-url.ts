import type { MediaSize } from './media';

/** Admits no dot segment, escape or query, so a URL cannot name a file of another owner. */
const PATH_PATTERN = /^(private\/)?([\w-]+)\/([\w-]+\.(?:jpg|webp|pdf))$/;

export interface MediaFile {
  ownerId: string;
  /** Unique across owners. */
  fileName: string;
  /** The URL of a private file only identifies it. Reading it needs a signature. */
  isPrivate: boolean;
}

/** Null when `url` is not a file under `baseUrl`, which has no trailing slash. */
export function parseMediaUrl(baseUrl: string, url: string): MediaFile | null {
  const urlPrefix = `${baseUrl}/`;
  if (!url.startsWith(urlPrefix)) return null;
  const match = PATH_PATTERN.exec(url.slice(urlPrefix.length));
  if (!match) return null;
  const [, privateSegment, ownerId, fileName] = match;
  return { ownerId, fileName, isPrivate: privateSegment !== undefined };
}

/** The URL of the same file in private storage. A private URL is returned unchanged. */
export function toPrivateUrl(url: string): string {
  return url.replace(/(?:\/private)?(\/[^/]+\/[^/]+)$/, '/private$1');
}

/** A thumbnail lies beside its photo, as `<name>.<size>.<extension>`. `path` can be a URL. */
export function getSizedPath(path: string, size: MediaSize): string {
  return size === 'full' ? path : path.replace(/\.\w+$/, `.${size}$&`);
}
