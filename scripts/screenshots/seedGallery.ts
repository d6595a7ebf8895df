import { readFileSync } from 'node:fs';
import path from 'node:path';
import { insertShot } from '../../src/database/shotRepository';
import type { Shot } from '../../src/domain/shot';
import type { PhoneDriver } from './PhoneDriver';

function readDemoFrame({ trigger }: Shot): string {
  const pose = trigger === 'openPalm' ? 'open-palm' : 'neutral';
  const filePath = path.join(__dirname, `../../dev/demo-scene/${pose}.png`);
  return `data:image/png;base64,${readFileSync(filePath, 'base64')}`;
}

/** Runs in the page. The crop and mirroring depend on `index`, so that the tiles differ. */
async function storeImage(input: { shot: Shot; index: number; frameUrl: string }): Promise<void> {
  const { shot, index, frameUrl } = input;
  const frame = await createImageBitmap(await (await fetch(frameUrl)).blob());
  const canvas = new OffscreenCanvas(frame.width, frame.height);
  const context = canvas.getContext('2d');
  const scale = 1 + (index % 4) * 0.2;
  context?.setTransform(index % 2 ? -scale : scale, 0, 0, scale, frame.width / 2, frame.height / 3);
  context?.drawImage(frame, -frame.width / 2, -frame.height / 3);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });

  const { fileStorage, mediaLibrary } = window.preview.services;
  for (const fileName of [shot.fileName, shot.thumbnailFileName]) {
    if (fileName !== null) fileStorage.fileUrls.set(fileName, URL.createObjectURL(blob));
  }
  if (shot.assetId !== null) mediaLibrary.assets.set(shot.assetId, shot.fileName);
}

/** Stores `shots` with pictures of the demo scene. A video shows only its thumbnail. */
export async function seedGallery(phone: PhoneDriver, shots: Shot[]): Promise<void> {
  const { page } = phone;
  await phone.seedServices({});
  await page.evaluate(() => {
    window.preview.services.videoPlayer = { VideoView: () => null };
  });

  const database: Parameters<typeof insertShot>[0] = {
    runAsync: (...query) =>
      page.evaluate(
        (value) => window.preview.services.database.connection.runAsync(...value),
        query,
      ),
  };
  for (const [index, shot] of shots.entries()) {
    await insertShot(database, shot);
    await page.evaluate(storeImage, { shot, index, frameUrl: readDemoFrame(shot) });
  }
}
