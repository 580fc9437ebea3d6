import { trackSchema } from '@crosspaws/domain/walk-history/track';
import { legDestinationSchema } from '@crosspaws/domain/walking/destination';
import { strToU8 } from 'fflate';
import { z } from 'zod';
import type { Services } from '../../services/services';
import type { ArchiveEntry } from '../account/zip-archive';

const FORMAT_VERSION = 1;
const FILE_EXTENSION = '.json';

const trackFileSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  track: trackSchema,
  destination: legDestinationSchema.nullable(),
});

/** The coordinates of one recorded walk. They are never sent to the server. */
export type TrackFile = Omit<z.infer<typeof trackFileSchema>, 'version'>;

interface TrackContext {
  uid: string;
  services: Pick<Services, 'files'>;
}

function openDirectory({ uid, services }: TrackContext) {
  return services.files.openTextDirectory(`tracks/${uid}`);
}

/** Holds one empty file, named by its uid, for each account that has tracks on this phone. */
function openOwnerDirectory({ files }: TrackContext['services']) {
  return files.openTextDirectory('track-owners');
}

export function listTrackOwnerIds(services: TrackContext['services']): Promise<string[]> {
  return openOwnerDirectory(services).listNames();
}

export async function listTrackIds(context: TrackContext): Promise<string[]> {
  const names = await openDirectory(context).listNames();
  return names.map((name) => name.slice(0, -FILE_EXTENSION.length));
}

export async function writeTrackFile(
  context: TrackContext,
  recordId: string,
  trackFile: TrackFile,
): Promise<void> {
  const json = JSON.stringify({ version: FORMAT_VERSION, ...trackFile });
  await openDirectory(context).writeText(recordId + FILE_EXTENSION, json);
  await openOwnerDirectory(context.services).writeText(context.uid, '');
}

/** Null for a walk that another phone recorded. */
export async function readTrackFile(
  context: TrackContext,
  recordId: string,
): Promise<TrackFile | null> {
  const json = await openDirectory(context).readText(recordId + FILE_EXTENSION);
  return json === null ? null : trackFileSchema.parse(JSON.parse(json));
}

export function deleteTrackFile(context: TrackContext, recordId: string): Promise<void> {
  return openDirectory(context).removeFile(recordId + FILE_EXTENSION);
}

export async function deleteAllTrackFiles(context: TrackContext): Promise<void> {
  await openDirectory(context).removeDirectory();
  await openOwnerDirectory(context.services).removeFile(context.uid);
}

function toGeoJsonFeature(id: string, { track, destination }: TrackFile) {
  const coordinates = track.map((segment) => segment.map(({ lat, lng }) => [lng, lat]));
  const geometry = { type: 'MultiLineString', coordinates };
  return { type: 'Feature', id, properties: { destination }, geometry };
}

/** One GeoJSON file per walk for the data download, named after the id of its record. */
export async function listTrackEntries(context: TrackContext): Promise<ArchiveEntry[]> {
  return (await listTrackIds(context)).map((id) => ({
    path: `tracks/${id}.geojson`,
    async readContent() {
      const trackFile = await readTrackFile(context, id);
      return trackFile && strToU8(JSON.stringify(toGeoJsonFeature(id, trackFile)));
    },
  }));
}
