import { addDays, type LegalCase } from '@aulario/contract';
import type { Demo } from './demo';

/** Dates are in days from today. */
interface Outline extends Pick<
  LegalCase,
  'kind' | 'title' | 'parties' | 'status'
> {
  deadlines: [title: string, due: number][];
  notes: [body: string, on: number][];
}

const OUTLINES: Outline[] = [
  {
    kind: 'contract',
    title: 'Licencias de bases de datos bibliográficas',
    parties: 'Consorcio Editorial Andino S.A.S.',
    status: 'closed',
    deadlines: [],
    notes: [['Se firmó el acta de liquidación.', -35]],
  },
  {
    kind: 'contract',
    title: 'Arrendamiento de la cafetería del bloque 12',
    parties: 'Alimentos La Sabana S.A.S.',
    status: 'in_progress',
    deadlines: [
      ['Recibir la póliza renovada', -2],
      ['Avisar si se prorroga', 45],
    ],
    notes: [['La aseguradora promete la póliza para esta semana.', -3]],
  },
  {
    kind: 'case',
    title: 'Tutela por negación de reingreso',
    parties: 'Camilo Andrés Barrera Niño contra la Universidad',
    status: 'open',
    deadlines: [['Responder al juzgado', 1]],
    notes: [],
  },
  {
    kind: 'contract',
    title: 'Convenio de prácticas profesionales',
    parties: 'Cooperativa Lechera del Altiplano',
    status: 'open',
    deadlines: [['Enviar la minuta revisada', 12]],
    notes: [],
  },
  {
    kind: 'case',
    title: 'Demanda laboral por terminación de contrato de cátedra',
    parties: 'Gloria Esperanza Villamizar Roa contra la Universidad',
    status: 'in_progress',
    deadlines: [
      ['Aportar las pruebas documentales', 5],
      ['Audiencia de conciliación', 26],
    ],
    notes: [
      ['Se notificó el auto que admite la demanda.', -21],
      [
        'Contestación radicada. Faltan las certificaciones de Talento Humano.',
        -8,
      ],
    ],
  },
];

export async function addLegalCases(demo: Demo): Promise<void> {
  const colleague = await demo.addPerson({
    email: 'mauricio.pinzon@altiplano.example',
    fullName: 'Mauricio Pinzón Arévalo',
    roles: ['legal_officer'],
  });

  for (const [index, { deadlines, notes, ...fields }] of OUTLINES.entries()) {
    const { legal } = (index % 2 ? colleague : demo.logins.legal_officer).api;
    const params = { id: (await legal.createCase({ body: fields })).id };
    for (const [title, days] of deadlines) {
      await legal.addDeadline({
        params,
        body: { title, due: addDays(demo.today, days) },
      });
    }
    for (const [body, days] of notes) {
      await legal.addNote({
        params,
        body: { body, notedOn: addDays(demo.today, days) },
      });
    }
    demo.show(
      ['LegalCase', 'EditLegalCase', 'LegalDeadline', 'NewLegalNote'],
      params,
    );
  }
}
