import { z } from 'zod';
import { STANDARD_RATE_LIMIT, type Contract } from '../core/contract';
import { mediaUrlSchema, withErrorCode } from '../core/fields';
import { DAY_MS, HOUR_MS } from '../core/time';

export const MAX_PHOTO_SIDE_PX = 1600;
export const MAX_MEDIA_SIZE_BYTES = { photo: 1_000_000, attachment: 10_000_000 };

/** A write that is sent later than this after its upload uploads the file again. */
export const UPLOAD_REUSE_MS = DAY_MS;

export const mediaKindSchema = z.enum(['photo', 'attachment']);
export const contentTypeSchema = z.enum(['image/jpeg', 'application/pdf']);

export type MediaKind = z.infer<typeof mediaKindSchema>;
export type ContentType = z.infer<typeof contentTypeSchema>;

export const createUploadContract = {
  name: 'createUpload',
  input: z
    .strictObject({
      kind: mediaKindSchema,
      contentType: contentTypeSchema,
      sizeBytes: z.number().int().positive(),
    })
    .refine(
      ({ kind, sizeBytes }) => sizeBytes <= MAX_MEDIA_SIZE_BYTES[kind],
      withErrorCode('file-too-large'),
    )
    .refine(
      ({ kind, contentType }) => kind === 'attachment' || contentType === 'image/jpeg',
      withErrorCode('unsupported-file'),
    ),
  /** The client sends the file to `uploadUrl` with PUT and `headers`; it is then served at `url`. */
  output: z.object({
    uploadUrl: z.string(),
    headers: z.record(z.string(), z.string()),
    url: mediaUrlSchema,
  }),
  rateLimit: { maxCount: 200, windowMs: HOUR_MS },
} satisfies Contract;

export const removeMediaContract = {
  name: 'removeMedia',
  input: z.strictObject({ url: mediaUrlSchema }),
  output: z.void(),
  rateLimit: STANDARD_RATE_LIMIT,
} satisfies Contract;
