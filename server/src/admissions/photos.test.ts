import { MEGABYTE } from '@aulario/contract';
import sharp from 'sharp';
import { refusalOf, sharedWorld } from '../../../test/server';
import { apply, blankImage } from '../../../test/server/admissions';

const world = sharedWorld();
let program, term;
beforeAll(async () => {
  program = await world.given.program();
  term = await world.given.term({ admissionsOpen: true });
});

const send = async photo =>
  apply(await world.given.person(['applicant']), program, term, { photo });

async function stored(photo) {
  const { id } = await send(photo);
  const { mimeType, base64 } = await program.director.api.admissions.getPhoto({
    params: { id },
  });
  return {
    mimeType,
    ...(await sharp(Buffer.from(base64, 'base64')).metadata()),
  };
}

it('stores a photo upright and without its location', async () => {
  const photo = await blankImage(64, 40)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '6/1 15/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect((await sharp(photo).metadata()).exif).toBeDefined();
  const kept = await stored(photo);
  expect(kept).toMatchObject({ mimeType: 'image/jpeg', width: 40, height: 64 });
  expect(kept.exif).toBeUndefined();
});

it('believes the bytes rather than the label, and shrinks a large photo', async () => {
  expect(
    await stored(await blankImage(5120, 100).png().toBuffer()),
  ).toMatchObject({
    mimeType: 'image/png',
    width: 2560,
    height: 50,
  });
});

const cutShort = async image => {
  const whole = await image.toBuffer();
  return whole.subarray(0, whole.length * 0.7);
};

it.each([
  ['no photo', () => null, 'photo_required'],
  ['an empty file', () => Buffer.alloc(0), 'not_an_image'],
  [
    'an SVG',
    () => Buffer.from('<svg width="9" height="9"></svg>'),
    'not_an_image',
  ],
  ['a WebP', () => blankImage().webp().toBuffer(), 'not_an_image'],
  ['a cut JPEG', () => cutShort(blankImage(900, 900).jpeg()), 'damaged_image'],
  ['a cut PNG', () => cutShort(blankImage(900, 900).png()), 'damaged_image'],
  [
    'too many pixels',
    () => blankImage(7300, 7300).jpeg().toBuffer(),
    'too_many_pixels',
  ],
  ['more than 10 MB', () => Buffer.alloc(10 * MEGABYTE + 1), 'file_too_large'],
])('refuses %s', async (_case, make, code) => {
  expect((await refusalOf(send(await make()))).reasons).toMatchObject([
    { code, field: 'photo' },
  ]);
});
