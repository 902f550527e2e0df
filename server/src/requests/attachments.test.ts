import { MAX_DOCUMENT_BYTES } from '@aulario/contract';
import sharp from 'sharp';
import { letterSaying } from '../../../dev/demo/letter';
import { outcomeOf, refusalOf, sharedWorld } from '../../../test/server';
import { blankImage } from '../../../test/server/admissions';
import {
  attach,
  draftRequest,
  fileField,
  givenRequester,
  moveRequest,
  publishedProcess,
  readRequest,
} from '../../../test/server/requests';

const world = sharedWorld();
let registrar, student, director, request, pdf;
beforeEach(async () => {
  registrar = await world.given.person(['registrar']);
  ({ student, director } = await givenRequester(world));
  const fields = [fileField('letter', true), fileField('ticket', true)];
  request = await draftRequest(
    student,
    await publishedProcess(registrar, { fields }),
    {},
  );
  pdf = letterSaying('Invited');
});

const download = async (person, { id }) =>
  Buffer.from(
    (await person.api.requests.getAttachment({ params: { id } })).base64,
    'base64',
  );
const remove = ({ id }) =>
  student.api.requests.deleteAttachment({ params: { id } });

it('keeps a file in each field: a PDF as it is, and a photo without its metadata', async () => {
  await attach(student, request, 'letter', letterSaying('Old'));
  const letter = await attach(
    student,
    request,
    'letter',
    pdf,
    'Invitación.exe',
  );
  expect(
    (await refusalOf(moveRequest(student, 'submit', request))).reasons,
  ).toMatchObject([{ field: 'answers.ticket' }]);

  const photo = await blankImage()
    .withExif({ IFD0: { Artist: 'Sara' } })
    .jpeg()
    .toBuffer();
  const ticket = await attach(student, request, 'ticket', photo);
  expect(
    (await moveRequest(student, 'submit', request)).attachments,
  ).toMatchObject([
    { name: 'Invitación.pdf', mimeType: 'application/pdf', bytes: pdf.length },
    { name: 'file.jpeg', mimeType: 'image/jpeg' },
  ]);
  expect((await download(director, letter)).equals(pdf)).toBe(true);
  expect(
    (await sharp(await download(director, ticket)).metadata()).exif,
  ).toBeUndefined();
  expect(await outcomeOf(download(registrar, letter))).toBe('not_found');

  expect(await outcomeOf(attach(student, request, 'letter', pdf))).toBe(
    'request_locked',
  );
  expect(await outcomeOf(remove(letter))).toBe('request_locked');
});

it('believes only the bytes, and keeps the earlier file when it refuses one', async () => {
  const kept = await attach(student, request, 'letter', pdf);
  const png = await blankImage().png().toBuffer();
  for (const [bytes, code] of [
    ['<html>%PDF-1.7</html>', 'not_an_attachment'],
    ['', 'not_an_attachment'],
    [pdf.subarray(0, -40), 'damaged_pdf'],
    [png.subarray(0, 40), 'damaged_image'],
    [Buffer.alloc(MAX_DOCUMENT_BYTES + 1), 'file_too_large'],
  ]) {
    expect(await outcomeOf(attach(student, request, 'letter', bytes))).toBe(
      code,
    );
  }
  expect(await outcomeOf(attach(student, request, 'other', pdf))).toBe(
    'unknown_answer',
  );
  expect((await readRequest(student, request)).attachments).toEqual([kept]);
});

it('deletes a file by itself, or with its draft', async () => {
  const letter = await attach(student, request, 'letter', pdf);
  const ticket = await attach(student, request, 'ticket', pdf);
  await remove(letter);
  expect((await readRequest(student, request)).attachments).toEqual([ticket]);
  await student.api.requests.deleteRequest({ params: request });
  expect(await outcomeOf(download(student, ticket))).toBe('not_found');
});
