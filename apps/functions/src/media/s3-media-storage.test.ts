import { createS3MediaStorage } from './s3-media-storage';

const BUCKET_URL = 'http://127.0.0.1/bucket';
const FILE_URL = `${BUCKET_URL}/ana/photo.jpg`;

const storage = createS3MediaStorage({
  bucketUrl: BUCKET_URL,
  privateBucketUrl: `${BUCKET_URL}-private`,
  mediaBaseUrl: BUCKET_URL,
  region: 'us-east-1',
  accessKeyId: 'test-access-key',
  secretAccessKey: 'test-secret-key',
});

function mockNotFoundResponse(body: string): void {
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(async () => new Response(body, { status: 404 }));
}

afterEach(() => {
  jest.restoreAllMocks();
});

test('a removal succeeds when the server reports an absent object', async () => {
  mockNotFoundResponse('<Error><Code>NoSuchKey</Code></Error>');

  await expect(storage.remove(FILE_URL)).resolves.toBeUndefined();
});

test.each([
  ['<Error><Code>NoSuchBucket</Code></Error>', 'status 404 (NoSuchBucket)'],
  ['<html>Not Found</html>', 'status 404 (no error code)'],
])('a removal answered with %s fails with "%s"', async (body, expectedMessage) => {
  mockNotFoundResponse(body);

  await expect(storage.remove(FILE_URL)).rejects.toThrow(expectedMessage);
});
