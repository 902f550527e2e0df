import type { Demo } from './demo';

const ROOMS = `Aula;Cupos
Auditorio Fundadores;220
Laboratorio de Suelos 14-105;24
Sala de Audiencias 9-301;45`;

const PEOPLE_WITH_FAULTS = `Docentes de cátedra
Correo;Nombres;Apellidos;Rol
luz.cardenas@altiplano.example;Luz Marina;Cárdenas Ospina;Docente
hernan.villegas;Hernán Darío;Villegas Arango;Catedrático`;

/** One import that went in, and one that its faults stopped. */
export async function addImports(demo: Demo): Promise<void> {
  const { startImport } = demo.logins.registrar.api.imports;
  await startImport({
    params: { kind: 'people' },
    query: {},
    headers: { 'accept-language': 'es' },
    file: new File([PEOPLE_WITH_FAULTS], 'Docentes de cátedra.csv'),
  });
  const { id } = await startImport({
    params: { kind: 'rooms' },
    query: {},
    headers: { 'accept-language': 'es' },
    file: new File([ROOMS], 'Aulas de la sede norte.csv'),
  });
  demo.show(['Import'], { id });
  demo.show(['NewImport'], { kind: 'student-records' });
}
