import sharp from 'sharp';
import { Refusal } from './refusal';

// No photo is read twice, so a cache would only hold memory.
sharp.cache(false);

const MAX_MEGAPIXELS = 52;
// Enough to read a document, and it bounds what the database holds.
const MAX_STORED_SIDE = 2560;

const FORMATS = [
  { format: 'jpeg', signature: 'ffd8ff' },
  { format: 'png', signature: '89504e470d0a1a0a' },
] as const;

interface CleanImage {
  mimeType: string;
  content: Buffer;
}

export function imageFormatOf(upload: Buffer): 'jpeg' | 'png' | undefined {
  const start = upload.toString('hex', 0, 8);
  return FORMATS.find(({ signature }) => start.startsWith(signature))?.format;
}

/**
 * Decodes a JPEG or PNG in full and encodes its pixels anew, upright, so that
 * neither its location nor anything else in the file is kept.
 */
export async function cleanImage(
  upload: Buffer,
  field: string,
): Promise<CleanImage> {
  // Checked first, because sharp would also parse SVG, TIFF and more.
  const format = imageFormatOf(upload);
  if (!format) {
    throw new Refusal({ code: 'not_an_image', field });
  }
  const refuseAsDamaged = (): never => {
    throw new Refusal({ code: 'damaged_image', field });
  };

  const image = sharp(upload, { limitInputPixels: false });
  const { width, height } = await image.metadata().catch(refuseAsDamaged);
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new Refusal({
      code: 'too_many_pixels',
      field,
      megapixels: MAX_MEGAPIXELS,
    });
  }

  const content = await image
    .autoOrient()
    .resize(MAX_STORED_SIDE, MAX_STORED_SIDE, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .toFormat(format)
    .toBuffer()
    .catch(refuseAsDamaged);
  return { mimeType: `image/${format}`, content };
}
