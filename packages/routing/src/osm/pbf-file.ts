import { open, type FileHandle } from 'node:fs/promises';
import { inflateSync } from 'node:zlib';
import Pbf from 'pbf';
import type { ElementVisitors } from './elements';
import { decodeBlock } from './pbf-block';
import { BLOB_FIELDS, BLOB_HEADER_FIELDS } from './pbf-format';

const HEADER_SIZE_BYTES = 4;
/** The format's limit, before and after inflation. */
const MAX_BLOB_SIZE_BYTES = 32 * 2 ** 20;

interface BlobHeader {
  type: string;
  dataSize: number;
}

interface BlobContents {
  data?: Uint8Array;
}

function readHeaderField(field: number, header: BlobHeader, pbf: Pbf): void {
  if (field === BLOB_HEADER_FIELDS.type) header.type = pbf.readString();
  if (field === BLOB_HEADER_FIELDS.dataSize) header.dataSize = pbf.readVarint();
}

function readBlobField(field: number, blob: BlobContents, pbf: Pbf): void {
  if (field === BLOB_FIELDS.raw) blob.data = pbf.readBytes();
  if (field === BLOB_FIELDS.zlibData) {
    blob.data = inflateSync(pbf.readBytes(), { maxOutputLength: MAX_BLOB_SIZE_BYTES });
  }
}

async function readBytes(file: FileHandle, byteCount: number): Promise<Buffer> {
  if (byteCount > MAX_BLOB_SIZE_BYTES) throw new Error(`a blob claims ${byteCount} bytes`);
  const { buffer, bytesRead } = await file.read(Buffer.alloc(byteCount), 0, byteCount);
  if (bytesRead < byteCount) throw new Error(`read ${bytesRead} of ${byteCount} bytes`);
  return buffer;
}

async function decodeBlobs(file: FileHandle, visitors: ElementVisitors): Promise<void> {
  let remainingBytes = (await file.stat()).size;
  while (remainingBytes > 0) {
    const headerSize = (await readBytes(file, HEADER_SIZE_BYTES)).readUInt32BE();
    const headerPbf = new Pbf(await readBytes(file, headerSize));
    const { type, dataSize } = headerPbf.readFields(readHeaderField, { type: '', dataSize: 0 });
    const { data } = new Pbf(await readBytes(file, dataSize)).readFields<BlobContents>(
      readBlobField,
      {},
    );
    if (!data) throw new Error('a blob is neither raw nor compressed with zlib');
    if (type === 'OSMData') decodeBlock(data, visitors);
    remainingBytes -= HEADER_SIZE_BYTES + headerSize + dataSize;
  }
}

/** Makes one pass over a `.osm.pbf` file, with one block in memory at a time. */
export async function scanPbfFile(path: string, visitors: ElementVisitors): Promise<void> {
  const file = await open(path);
  try {
    await decodeBlobs(file, visitors);
  } catch (cause) {
    throw new Error(`${path} is truncated or is not an OpenStreetMap PBF file`, { cause });
  } finally {
    await file.close();
  }
}
