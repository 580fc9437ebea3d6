import { SECOND_MS } from '@crosspaws/domain/core/time';
import { AwsClient } from 'aws4fetch';
import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';
import { createMediaStorage, type Bucket, type MediaStorage } from './media-storage';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
const RETRY_COUNT = 3;
const LIST_PAGE_SIZE = 200;
const ERROR_CODE_PATTERN = /<Code>(\w+)<\/Code>/;

export interface S3Config {
  /** The public bucket's API address, path-style or virtual-hosted, with no trailing slash. */
  bucketUrl: string;
  /** Like `bucketUrl`, for the bucket that allows no anonymous access. */
  privateBucketUrl: string;
  /** Where the app reads the public bucket's files, with no trailing slash. */
  mediaBaseUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

const listingSchema = z.object({
  ListBucketResult: z.object({
    Contents: z.array(z.object({ Key: z.string() })).default([]),
  }),
});

const listingParser = new XMLParser({
  parseTagValue: false,
  isArray: (tagName) => tagName === 'Contents',
});

class S3Error extends Error {
  /** Such as `AccessDenied`. Undefined when the body is not S3's, as in a proxy's error page. */
  readonly code: string | undefined;

  constructor(method: string, status: number, body: string) {
    const code = ERROR_CODE_PATTERN.exec(body)?.[1];
    super(`S3 ${method} request failed with status ${status} (${code ?? 'no error code'})`);
    this.code = code;
  }
}

function createS3Bucket(client: AwsClient, bucketUrl: string): Bucket {
  async function sendRequest(method: 'GET' | 'DELETE', url: string): Promise<string> {
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    const response = await client.fetch(url, { method, signal });
    const body = await response.text();
    if (!response.ok) throw new S3Error(method, response.status, body);
    return body;
  }

  async function deleteObject(key: string): Promise<void> {
    try {
      await sendRequest('DELETE', `${bucketUrl}/${key}`);
    } catch (error) {
      // For an absent object, Amazon S3 reports success but Google Cloud Storage reports this code.
      const isAbsent = error instanceof S3Error && error.code === 'NoSuchKey';
      if (!isAbsent) throw error;
    }
  }

  async function listKeys(prefix: string, afterKey?: string): Promise<string[]> {
    const query = new URLSearchParams({
      'list-type': '2',
      'max-keys': `${LIST_PAGE_SIZE}`,
      prefix,
    });
    if (afterKey !== undefined) query.set('start-after', afterKey);
    const xml = await sendRequest('GET', `${bucketUrl}?${query}`);
    const page = listingSchema.parse(listingParser.parse(xml)).ListBucketResult;
    return page.Contents.map((object) => object.Key);
  }

  return {
    deleteObject,
    listKeys,

    async signUpload(key, { contentType, sizeBytes }, lifetimeS) {
      const request = await client.sign(`${bucketUrl}/${key}?X-Amz-Expires=${lifetimeS}`, {
        method: 'PUT',
        // The phone's HTTP client sets Content-Length from the body that it really sends.
        headers: { 'Content-Type': contentType, 'Content-Length': `${sizeBytes}` },
        // Without `allHeaders`, aws4fetch leaves both headers out of the signature.
        aws: { signQuery: true, allHeaders: true },
      });
      return request.url;
    },

    async signRead(key, lifetimeS) {
      const unsignedUrl = `${bucketUrl}/${key}?X-Amz-Expires=${lifetimeS}`;
      const request = await client.sign(unsignedUrl, { aws: { signQuery: true } });
      return request.url;
    },
  };
}

export function createS3MediaStorage(config: S3Config): MediaStorage {
  const { bucketUrl, privateBucketUrl, mediaBaseUrl, ...signingOptions } = config;
  const client = new AwsClient({ ...signingOptions, service: 's3', retries: RETRY_COUNT });
  return createMediaStorage(
    mediaBaseUrl,
    createS3Bucket(client, bucketUrl),
    createS3Bucket(client, privateBucketUrl),
  );
}
