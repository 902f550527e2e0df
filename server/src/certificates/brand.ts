import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import theme from '../../../assets/theme.json';

export { default as mark } from '../../../assets/mark.json';
export const { colors, fonts, radii, tones } = theme;

export const fontFiles = Object.values(fonts).map(name => ({
  name,
  content: readFileSync(join(__dirname, `../../../assets/fonts/${name}.ttf`)),
}));
