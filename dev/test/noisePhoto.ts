import { randomBytes } from 'node:crypto';
import sharp from 'sharp';

const NOISE_SIDE = 65;

/** Returns a JPEG whose thumbnail is close to the limit of 20 KB, as that of a detailed photo is. */
export function createNoisePhoto() {
  const raw = { width: NOISE_SIDE, height: NOISE_SIDE, channels: 3 };
  return sharp(randomBytes(raw.width * raw.height * raw.channels), { raw })
    .resize(300, 300)
    .jpeg()
    .toBuffer();
}
