import { dogCollection } from '@crosspaws/domain/dogs/dog';
import { healthRecordCollection } from '@crosspaws/domain/health/health-record';
import type { MediaSize } from '@crosspaws/domain/media/media';
import { readStoredFile } from '@crosspaws/functions/media/stored-files';
import type { Page } from 'playwright-core';
import sharp, { type Metadata } from 'sharp';
import { z } from 'zod';
import { readDocument } from '../support/admin';
import { launchBrowser } from '../support/browser/launch-browser';
import { getButton } from '../support/browser/locators';
import { closePreview, openPreview, openScreen } from '../support/browser/preview-page';
import { createHealthRecord } from '../support/fixtures/health';
import { createDog, createOwner } from '../support/owners';
import { createTestContext } from '../support/server-context';
import { addTeardown } from '../support/teardown';
import { waitUntil } from '../support/wait-until';

const EXIF_ROTATE_CLOCKWISE = 6;
const GPS_TAGS = {
  GPSLatitudeRef: 'S',
  GPSLatitude: '34/1 54/1 0/1',
  GPSLongitudeRef: 'W',
  GPSLongitude: '56/1 10/1 0/1',
};

/** As a camera stores a portrait: landscape pixels and an orientation tag. Noise keeps it large. */
function createCameraPhoto(): Promise<Buffer> {
  const noise = { type: 'gaussian', mean: 128, sigma: 60 } as const;
  return sharp({ create: { width: 4000, height: 3000, channels: 3, background: 'gray', noise } })
    .withMetadata({ orientation: EXIF_ROTATE_CLOCKWISE })
    .withExifMerge({ IFD3: GPS_TAGS })
    .jpeg()
    .toBuffer();
}

function createTransparentPng(width: number, height: number): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 4, background: '#00000000' } })
    .png()
    .toBuffer();
}

async function openDogOwnerPreview() {
  const owner = await createOwner();
  const dog = await createDog(owner, { photoUrl: null });
  const browser = await launchBrowser();
  addTeardown(() => browser.close());
  const url = z.url().parse(process.env.PREVIEW_URL);
  const page = await openPreview(browser, { url, email: owner.email, password: owner.password });
  return { dog, page };
}

async function chooseFromLibrary(page: Page, mimeType: string, buffer: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from library').click();
  await (await fileChooser).setFiles({ name: 'image', mimeType, buffer });
}

/** Presses Save without waiting for the photo to be prepared. Resolves to its stored URL. */
async function uploadDogPhoto(mimeType: string, buffer: Buffer): Promise<string> {
  const { dog, page } = await openDogOwnerPreview();
  await openScreen(page, 'DogEditor', { dogId: dog.id });
  await getButton(page, 'Photo, Add photo').click();
  await chooseFromLibrary(page, mimeType, buffer);
  await getButton(page, 'Save').click();

  const photoUrl = await waitUntil(async () => {
    const savedDog = await readDocument(dogCollection, dog.id);
    return z.url().parse(savedDog?.photoUrl);
  });
  await closePreview(page);
  return photoUrl;
}

/** Resolves to the attachment's stored URL. */
async function uploadPngAttachment(buffer: Buffer): Promise<string> {
  const { dog, page } = await openDogOwnerPreview();
  const record = await createHealthRecord(dog);
  await openScreen(page, 'HealthRecordEditor', { dogId: dog.id, recordId: record.id });
  await page.getByText('Add a file or photo').click();
  await chooseFromLibrary(page, 'image/png', buffer);
  await getButton(page, 'Save').click();

  const attachmentUrl = await waitUntil(async () => {
    const savedRecord = await readDocument(healthRecordCollection, record.id);
    return z.url().parse(savedRecord?.attachmentUrl);
  });
  await closePreview(page);
  return attachmentUrl;
}

async function readMetadata(url: string, size?: MediaSize): Promise<Metadata> {
  const content = await readStoredFile(createTestContext().mediaStorage, url, size);
  return sharp(z.instanceof(Uint8Array).parse(content)).metadata();
}

test('a transparent PNG keeps its transparency in its thumbnail', async () => {
  const url = await uploadDogPhoto('image/png', await createTransparentPng(800, 600));

  expect(await readMetadata(url, 'small')).toMatchObject({ format: 'webp', hasAlpha: true });
});

test('a tall screenshot is attached at its full size', async () => {
  const url = await uploadPngAttachment(await createTransparentPng(1080, 9000));

  expect(await readMetadata(url)).toMatchObject({ width: 1080, height: 9000, hasAlpha: true });
});

describe('a 12-megapixel portrait photo with GPS tags', () => {
  let url: string;
  let storedPhoto: Metadata;

  beforeAll(async () => {
    url = await uploadDogPhoto('image/jpeg', await createCameraPhoto());
    storedPhoto = await readMetadata(url);
  });

  test.each([
    ['small', 160],
    ['medium', 450],
  ] as const)('gets a %s thumbnail that is %d px wide', async (size, width) => {
    expect(await readMetadata(url, size)).toMatchObject({ format: 'jpeg', width });
  });

  test('is stored upright at 1600 px', () => {
    expect(storedPhoto).toMatchObject({ format: 'jpeg', width: 1200, height: 1600 });
  });

  test('is stored in at most 1 MB', () => {
    expect(storedPhoto.size).toBeLessThanOrEqual(1_000_000);
  });

  test('is stored without EXIF data', () => {
    expect(storedPhoto.exif).toBeUndefined();
  });
});
