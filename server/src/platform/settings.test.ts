import { defaultProcesses, readSettings } from './settings';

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

it.each([
  ['APP_SECRET', 'secret', 'must have at least 32 characters'],
  ['APP_SECRET', 'abbaababbbaaabaabbbbabaaaabbabab', 'is too repetitive'],
  ['APP_SECRET', 'change-me-please'.repeat(2), 'is too repetitive'],
  ['PUBLIC_URL', 'aulario', 'must be the address'],
  ['PUBLIC_URL', 'http://university.example', 'must start with https://'],
  ['PUBLIC_URL', 'http://localhost.example', 'must start with https://'],
  ['TRUST_PROXY', 'true', 'must list addresses or ranges'],
])('refuses %s=%s', (name, value, reason) => {
  expect(() => readSettings({ ...complete, [name]: value })).toThrow(
    new RegExp(`^${name}: ${reason}.*$`),
  );
});

it.each([
  ['PUBLIC_URL', 'http://localhost:4000'],
  ['TRUST_PROXY', '::1, 10.0.0.0/8'],
])('accepts %s=%s', (name, value) => {
  expect(readSettings({ ...complete, [name]: value })[name]).toBe(value);
});

it('takes an empty optional setting as unset', () => {
  expect(readSettings({ ...complete, PORT: '' })).toMatchObject({
    PORT: 4000,
    PUBLIC_URL: 'https://aulario.university.example',
  });
});

it.each([
  ['localhost', [1, 2, 2, 4, 8]],
  ['db.university.example', [1, 2, 4, 8, 8]],
])('leaves cores to a database only if it is local: %s', (host, expected) => {
  expect(
    [1, 2, 4, 8, 32].map(cores =>
      defaultProcesses(cores, `postgresql://${host}/aulario`),
    ),
  ).toEqual(expected);
});
