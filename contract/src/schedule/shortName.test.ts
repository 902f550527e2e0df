import { shortName } from './shortName';

it.each([
  ['Cálculo Integral', 8, 'Cálculo Integral'],
  ['Técnicas de Programación', 8.6, 'Técnicas de Program.'],
  ['Ecuaciones Diferenciales', 8, 'Ecuac. Diferen.'],
  ['ÁLGEBRA LINEAL', 7.2, 'ÁLGEB. LINEAL'],
  ['Laboratorio 21-310', 5, 'Lab. 21-310'],
])('fits %s into %d letters', (name, letters, short) => {
  expect(shortName(name, letters)).toBe(short);
});
