import { dogCollection } from '@crosspaws/domain/dogs/dog';
import sharp, { type Metadata } from 'sharp';
import { z } from 'zod';
import { readDocument } from '../support/admin';
import { launchBrowser } from '../support/browser/launch-browser';
import { getButton } from '../support/browser/locators';
import { closePreview, openPreview, openScreen } from '../support/browser/preview-page';
import { createDog, createOwner } from '../support/owners';
import { addTeardown } from '../support/teardown';
import { waitUntil } from '../support/wait-until';
import '../support/jest/retry-listener-tests';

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

/** Saves `buffer` as a dog's photo in the editor, and returns its stored URL. */
async function uploadDogPhoto(buffer: Buffer): Promise<string> {
  const owner = await createOwner();
  const dog = await createDog(owner, { photoUrl: null });
  const browser = await launchBrowser();
  addTeardown(() => browser.close());
  const url = z.url().parse(process.env.PREVIEW_URL);
  const page = await openPreview(browser, { url, email: owner.email, password: owner.password });

  await openScreen(page, 'DogEditor', { dogId: dog.id });
  await getButton(page, 'Photo, Add photo').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from library').click();
  await (await fileChooser).setFiles({ name: 'portrait.jpg', mimeType: 'image/jpeg', buffer });
  await getButton(page, 'Photo, Change photo').waitFor();
  await getButton(page, 'Save').click();

  const photoUrl = await waitUntil(async () => {
    const savedDog = await readDocument(dogCollection, dog.id);
    return z.url().parse(savedDog?.photoUrl);
  });
  await closePreview(page);
  return photoUrl;
}

describe('a 12-megapixel portrait photo with GPS tags', () => {
  let storedPhoto: Metadata;

  beforeAll(async () => {
    const response = await fetch(await uploadDogPhoto(await createCameraPhoto()));
    storedPhoto = await sharp(Buffer.from(await response.arrayBuffer())).metadata();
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
