import { z } from 'zod';
import { STANDARD_RATE_LIMIT, type Contract } from '../core/contract';
import { mediaUrlSchema, withErrorCode } from '../core/fields';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../core/time';

export const MAX_PHOTO_SIDE_PX = 1600;
export const MAX_MEDIA_SIZE_BYTES: Record<MediaKind, number> = {
  photo: 1_000_000,
  'private-photo': 1_000_000,
  attachment: 10_000_000,
};
export const DAILY_UPLOAD_QUOTA_BYTES = 250_000_000;
export const MAX_SIGNED_READ_COUNT = 30;

/** A write that is sent later than this after its upload uploads the file again. */
export const UPLOAD_REUSE_MS = DAY_MS;

export const THUMBNAIL_SIZES = ['small', 'medium'] as const;
export const MEDIA_SIZES = ['full', ...THUMBNAIL_SIZES] as const;

/** Only a `photo` is public. An `attachment` has no thumbnails. */
export const mediaKindSchema = z.enum(['photo', 'private-photo', 'attachment']);
const contentTypeSchema = z.enum(['image/jpeg', 'image/webp', 'application/pdf']);

export type MediaKind = z.infer<typeof mediaKindSchema>;
export type ContentType = z.infer<typeof contentTypeSchema>;
export type ThumbnailSize = (typeof THUMBNAIL_SIZES)[number];
export type MediaSize = (typeof MEDIA_SIZES)[number];

export function listMediaSizes(kind: MediaKind): readonly MediaSize[] {
  return kind === 'attachment' ? ['full'] : MEDIA_SIZES;
}

export const createUploadContract = {
  name: 'createUpload',
  input: z
    .strictObject({
      kind: mediaKindSchema,
      contentType: contentTypeSchema,
      /** One for each of `listMediaSizes(kind)`. */
      byteCounts: z.array(z.number().int().positive()).max(MEDIA_SIZES.length),
      /** The `url` of a failed attempt at the same file, so that the quota counts the file once. */
      retriedUrl: mediaUrlSchema.nullable(),
    })
    .refine(({ kind, byteCounts }) => byteCounts.length === listMediaSizes(kind).length)
    .refine(
      ({ kind, byteCounts }) => byteCounts.every((count) => count <= MAX_MEDIA_SIZE_BYTES[kind]),
      withErrorCode('file-too-large'),
    )
    .refine(
      ({ kind, contentType }) => kind === 'attachment' || contentType !== 'application/pdf',
      withErrorCode('unsupported-file'),
    ),
  output: z.object({
    /** Identifies the file in documents. */
    url: mediaUrlSchema,
    /** One for each of `byteCounts`. Each accepts a PUT with that length and `contentType`. */
    uploadUrls: z.array(z.string()),
  }),
  rateLimit: { maxCount: 200, windowMs: HOUR_MS },
} satisfies Contract;

export const signMediaReadsContract = {
  name: 'signMediaReads',
  input: z.strictObject({
    files: z
      .array(z.strictObject({ url: mediaUrlSchema, size: z.enum(MEDIA_SIZES) }))
      .max(MAX_SIGNED_READ_COUNT),
  }),
  /** One short-lived URL for each of `files`, or null where the caller may not read it. */
  output: z.object({ readUrls: z.array(z.string().nullable()) }),
  rateLimit: { maxCount: 300, windowMs: MINUTE_MS },
} satisfies Contract;

export const removeMediaContract = {
  name: 'removeMedia',
  input: z.strictObject({ url: mediaUrlSchema }),
  output: z.void(),
  rateLimit: STANDARD_RATE_LIMIT,
} satisfies Contract;
