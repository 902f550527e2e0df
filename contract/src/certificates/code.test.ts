import fc from 'fast-check';
import { readCertificateCode } from './code';

it('reads the letters that look like digits as those digits', () => {
  expect(readCertificateCode(' 7koI lx9a–oooo.ZZ12\n')).toBe(
    '7K01-1X9A-0000-ZZ12',
  );
});

it('reads a code the same in any case and with any separators', () => {
  const code = fc.stringMatching(
    /^[0-9A-HJKMNP-TV-Z]{4}(-[0-9A-HJKMNP-TV-Z]{4}){3}$/,
  );
  fc.assert(
    fc.property(code, fc.constantFrom('', ' ', '.', ' - '), (printed, gap) => {
      const typed = [...printed.toLowerCase().replaceAll('-', '')].join(gap);
      expect(readCertificateCode(typed)).toBe(printed);
    }),
    { seed: 4 },
  );
});
