import type { Role } from '@aulario/contract';
import { pick } from '../seededRandom';
import type { Actor, Demo } from './demo';

const GIVEN =
  'Camila,Santiago,María José,Sebastián,Laura,Juan Pablo,Sofía,Nicolás,Isabela,Mateo,Luisa Fernanda,Samuel,Mariana,Julián,Paula,Óscar,Natalia,Emilio,Ángela,Simón,Yesenia,Esteban,Lina,Iván'.split(
    ',',
  );
const FAMILY =
  'García,Rodríguez,Martínez,Gómez,Ramírez,Sánchez,Díaz,Vargas,Castaño,Moreno,Jiménez,Ortiz,Suárez,Zuluaga,Mosquera,Pardo,Niño,Arango,Bermúdez,Cifuentes,Echeverri,Fajardo,Galeano,Montaña,Ospina,Quiroga,Tovar,Uribe'.split(
    ',',
  );

function inventName(key: string): string {
  return `${pick(GIVEN, key)} ${pick(FAMILY, key, 1)} ${pick(FAMILY, key, 2)}`;
}

/** Invented people, whose addresses are `<kind>.1@…`, `<kind>.2@…` and so on. */
export function addPeople(
  demo: Demo,
  kind: string,
  count: number,
  roles: Role[],
): Promise<Actor[]> {
  const keys = Array.from(
    { length: count },
    (_item, index) => `${kind}.${index + 1}`,
  );
  return Promise.all(
    keys.map(key =>
      demo.addPerson({
        email: `${key}@altiplano.example`,
        fullName: inventName(key),
        roles,
      }),
    ),
  );
}
