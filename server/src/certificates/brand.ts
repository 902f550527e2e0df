import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fonts } from '../../../src/config/theme';

// The only files of the app that the server reads, so that certificates keep its look.
export { default as mark } from '../../../assets/mark.json';
export { colors, fonts, radii, tones } from '../../../src/config/theme';

export const fontFiles = Object.values(fonts).map(name => ({
  name,
  content: readFileSync(join(__dirname, `../../../assets/fonts/${name}.ttf`)),
}));
