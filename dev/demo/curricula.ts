interface Needs {
  pre?: string[];
  co?: string[];
  minCredits?: number;
  elective?: boolean;
}

type CourseLine = [code: string, name: string, credits: number, needs?: Needs];

export interface Curriculum {
  electives?: { name: string; requiredCredits: number };
  semesters: CourseLine[][];
}

export const SYSTEMS: Curriculum = {
  electives: { name: 'Electivas de profundización', requiredCredits: 6 },
  semesters: [
    [
      ['MAT-101', 'Cálculo Diferencial', 4],
      ['SIS-101', 'Fundamentos de Programación', 4],
      ['MAT-102', 'Matemáticas Discretas', 3],
      ['SIS-102', 'Introducción a la Ingeniería', 2],
      ['HUM-101', 'Lectura y Escritura', 2],
    ],
    [
      ['MAT-201', 'Cálculo Integral', 4, { pre: ['MAT-101'] }],
      ['SIS-201', 'Programación Orientada a Objetos', 4, { pre: ['SIS-101'] }],
      ['MAT-202', 'Álgebra Lineal', 3, { pre: ['MAT-102'] }],
      ['FIS-201', 'Física Mecánica', 3, { pre: ['MAT-101'] }],
      ['FIS-202', 'Laboratorio de Física', 1, { co: ['FIS-201'] }],
    ],
    [
      ['MAT-301', 'Ecuaciones Diferenciales', 3, { pre: ['MAT-201'] }],
      ['SIS-301', 'Estructuras de Datos', 4, { pre: ['SIS-201'] }],
      ['MAT-302', 'Probabilidad', 3, { pre: ['MAT-201'] }],
      ['SIS-302', 'Arquitectura de Computadores', 3, { pre: ['SIS-101'] }],
      ['HUM-301', 'Inglés Técnico', 2],
    ],
    [
      ['SIS-401', 'Bases de Datos', 4, { pre: ['SIS-301'] }],
      ['SIS-402', 'Análisis de Algoritmos', 4, { pre: ['SIS-301'] }],
      ['SIS-403', 'Redes de Datos', 3, { pre: ['SIS-302'] }],
      ['MAT-401', 'Estadística', 3, { pre: ['MAT-302'] }],
      ['SIS-404', 'Laboratorio de Redes', 1, { co: ['SIS-403'] }],
    ],
    [
      ['SIS-501', 'Ingeniería de Software', 4, { pre: ['SIS-401'] }],
      ['SIS-502', 'Sistemas Operativos', 4, { pre: ['SIS-302'] }],
      ['MAT-501', 'Métodos Numéricos', 3, { pre: ['MAT-301', 'MAT-202'] }],
      ['HUM-501', 'Ética Profesional', 2],
    ],
    [
      ['SIS-601', 'Arquitectura de Software', 4, { pre: ['SIS-501'] }],
      ['SIS-602', 'Sistemas Distribuidos', 4, { pre: ['SIS-502', 'SIS-403'] }],
      ['SIS-603', 'Compiladores', 3, { pre: ['SIS-402'] }],
      ['ADM-601', 'Gestión de Proyectos', 3, { minCredits: 60 }],
    ],
    [
      ['SIS-701', 'Seminario de Investigación', 2, { minCredits: 75 }],
      [
        'SIS-711',
        'Aprendizaje Automático',
        3,
        { pre: ['MAT-401'], elective: true },
      ],
      [
        'SIS-712',
        'Seguridad Informática',
        3,
        { pre: ['SIS-403'], elective: true },
      ],
      ['SIS-713', 'Desarrollo Móvil', 3, { pre: ['SIS-201'], elective: true }],
    ],
    [
      ['SIS-801', 'Trabajo de Grado', 8, { pre: ['SIS-701'] }],
      ['SIS-802', 'Práctica Profesional', 8, { minCredits: 85 }],
    ],
  ],
};

export const DATA_SCIENCE: Curriculum = {
  semesters: [
    [
      ['MCD-101', 'Inferencia Estadística', 6],
      ['MCD-102', 'Ingeniería de Datos', 6],
    ],
    [
      ['MCD-201', 'Modelos Predictivos', 6, { pre: ['MCD-101'] }],
      ['MCD-202', 'Visualización de Datos', 4],
    ],
    [['MCD-301', 'Tesis de Maestría', 10, { pre: ['MCD-201'] }]],
  ],
};
