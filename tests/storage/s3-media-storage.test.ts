import { createS3MediaStorage } from '@crosspaws/functions/media/s3-media-storage';
import { trimEnd } from 'es-toolkit';
import { createId } from '../support/ids';
import { describeMediaStorage } from './media-storage-contract';

function requireVariable(name: string): string {
  const { [name]: value } = process.env;
  if (!value) throw new Error(`${name} is not set. See "Media storage" in docs/deployment.md.`);
  return value;
}

const bucketUrl = trimEnd(requireVariable('S3_BUCKET_URL'), '/');
const config = {
  bucketUrl,
  privateBucketUrl: trimEnd(requireVariable('S3_PRIVATE_BUCKET_URL'), '/'),
  mediaBaseUrl: trimEnd(process.env.MEDIA_BASE_URL ?? bucketUrl, '/'),
  region: requireVariable('S3_REGION'),
  accessKeyId: requireVariable('S3_ACCESS_KEY_ID'),
  secretAccessKey: requireVariable('S3_SECRET_ACCESS_KEY'),
};

describeMediaStorage(createS3MediaStorage(config));

test.each([bucketUrl, config.privateBucketUrl])(
  '%s cannot be listed without credentials',
  async (url) => {
    const response = await fetch(`${url}?list-type=2`);

    expect(await response.text()).not.toContain('ListBucketResult');
  },
);

test('a wrong secret key is an error, not an empty listing', async () => {
  const storage = createS3MediaStorage({ ...config, secretAccessKey: 'wrong-key' });

  await expect(storage.removeOwnerFiles(createId())).rejects.toThrow('status 403');
});
