import { readSettings } from './settings';

const complete = {
  DATABASE_URL: 'postgresql://owner:secret@db.university.example/aulario',
  APP_SECRET: 'N2Q4ZmY1YzAtYjE5Ni00ZTUzLWE3YzEt',
  SMTP_URL: 'smtps://mail.university.example',
  MAIL_FROM: 'Aulario <aulario@university.example>',
  PUBLIC_URL: 'https://aulario.university.example/',
};

it('names each missing setting on a line of its own', () => {
  expect(() => readSettings({})).toThrow(
    /^DATABASE_URL: .+\nAPP_SECRET: .+\nSMTP_URL: .+\nMAIL_FROM: .+\nPUBLIC_URL: .+$/,
  );
});

it('refuses a short secret', () => {
  expect(() => readSettings({ ...complete, APP_SECRET: 'secret' })).toThrow(
    'APP_SECRET: must have at least 32 characters',
  );
});

it('takes an empty optional setting as unset', () => {
  expect(readSettings({ ...complete, PORT: '' })).toMatchObject({
    PORT: 4000,
    PUBLIC_URL: 'https://aulario.university.example',
  });
});
