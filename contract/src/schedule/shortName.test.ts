import { shortName } from './shortName';

it.each([
  ['Cálculo Integral', 8, 'Cálculo Integral'],
  ['Técnicas de Programación', 8.6, 'Técnicas de Program.'],
  ['Ecuaciones Diferenciales', 8, 'Ecuac. Diferen.'],
  ['Física I', 0, 'Fís. I'],
])('fits %s into %d letters', (name, letters, short) => {
  expect(shortName(name, letters)).toBe(short);
});
