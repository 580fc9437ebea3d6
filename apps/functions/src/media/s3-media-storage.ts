import { SECOND_MS } from '@crosspaws/domain/core/time';
import { AwsClient } from 'aws4fetch';
import { forEachAsync } from 'es-toolkit';
import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';
import type { MediaStorage } from '../core/services';
import { createMediaKey, parseMediaUrl } from './media-key';

const UPLOAD_URL_LIFETIME_S = 600;
const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
const RETRY_COUNT = 3;
const LIST_PAGE_SIZE = 200;
const DELETE_CONCURRENCY = 10;
const ERROR_CODE_PATTERN = /<Code>(\w+)<\/Code>/;

export interface S3Config {
  /** The bucket's API address, path-style or virtual-hosted, with no trailing slash. */
  bucketUrl: string;
  /** Where the app reads the bucket's files, with no trailing slash. */
  mediaBaseUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

const listingSchema = z.object({
  ListBucketResult: z.object({
    Contents: z.array(z.object({ Key: z.string() })).default([]),
    NextContinuationToken: z.string().optional(),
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

export function createS3MediaStorage(config: S3Config): MediaStorage {
  const { bucketUrl, mediaBaseUrl, ...signingOptions } = config;
  const client = new AwsClient({ ...signingOptions, service: 's3', retries: RETRY_COUNT });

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

  async function* iterateKeyPages(prefix: string): AsyncGenerator<string[]> {
    const query = new URLSearchParams({
      'list-type': '2',
      'max-keys': `${LIST_PAGE_SIZE}`,
      prefix,
    });
    while (true) {
      const xml = await sendRequest('GET', `${bucketUrl}?${query}`);
      const page = listingSchema.parse(listingParser.parse(xml)).ListBucketResult;
      yield page.Contents.map((object) => object.Key);
      if (!page.NextContinuationToken) return;
      query.set('continuation-token', page.NextContinuationToken);
    }
  }

  return {
    async createUpload(ownerId, { contentType, sizeBytes }) {
      const key = createMediaKey(ownerId, contentType);
      const headers = { 'Content-Type': contentType };
      const unsignedUrl = `${bucketUrl}/${key}?X-Amz-Expires=${UPLOAD_URL_LIFETIME_S}`;
      const request = await client.sign(unsignedUrl, {
        method: 'PUT',
        // The phone's HTTP client sets Content-Length from the body that it really sends.
        headers: { ...headers, 'Content-Length': `${sizeBytes}` },
        // Without `allHeaders`, aws4fetch leaves both headers out of the signature.
        aws: { signQuery: true, allHeaders: true },
      });
      return { uploadUrl: request.url, headers, url: `${mediaBaseUrl}/${key}` };
    },

    getOwnerId(url) {
      return parseMediaUrl(mediaBaseUrl, url)?.ownerId ?? null;
    },

    async remove(url) {
      const file = parseMediaUrl(mediaBaseUrl, url);
      if (!file) throw new Error(`url is not a file under mediaBaseUrl ${mediaBaseUrl}`);
      await deleteObject(file.key);
    },

    async removeOwnerFiles(ownerId) {
      for await (const keys of iterateKeyPages(`${ownerId}/`)) {
        await forEachAsync(keys, deleteObject, { concurrency: DELETE_CONCURRENCY });
      }
    },
  };
}
