import sharp from 'sharp';

export const blankImage = (width = 64, height = 40) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

/** Applies through the API, as the person. A `photo` of null sends none. */
export async function apply(person, program, term, { photo, ...fields } = {}) {
  const bytes =
    photo === undefined ? await blankImage().jpeg().toBuffer() : photo;
  return person.api.admissions.createApplication({
    body: {
      programId: program.id,
      termId: term.id,
      fullName: person.fullName,
      docNumber: '1.020.304',
      priorSchool: 'Liceo del Norte',
      consent: true,
      ...fields,
    },
    file: bytes && new File([bytes], 'document.jpg', { type: 'image/jpeg' }),
  });
}

export const moveApplication = (person, move, { id }, comment?) =>
  person.api.admissions[`${move}Application`]({
    params: { id },
    body: { comment },
  });
