import { defineNotice, describeTimes, type WeeklyTime } from '../core';
import { nameGroup, type AboutGroup } from './reasons';

interface GroupInTerm extends AboutGroup {
  termId: string;
  term: string;
}

const toSchedule = ({ termId }: GroupInTerm): string =>
  `/schedule?termId=${termId}`;
const toEnrollment = ({ termId }: GroupInTerm): string =>
  `/enrollment?termId=${termId}`;

export const offerNotices = {
  teaching_assigned: defineNotice<GroupInTerm & { others?: number }>({
    link: toSchedule,
    en: facts => ({
      title: `You will teach ${nameGroup(facts, 'en')}${facts.others ? `, and ${facts.others} more` : ''}`,
      body: `It is on your schedule for ${facts.term}.`,
    }),
    es: facts => ({
      title: `Dictarás ${nameGroup(facts, 'es')}${facts.others ? `, y ${facts.others} más` : ''}`,
      body: `Ya está en tu horario de ${facts.term}.`,
    }),
  }),
  teaching_ended: defineNotice<GroupInTerm & { reason?: string }>({
    link: toSchedule,
    en: facts => ({
      title: `You no longer teach ${nameGroup(facts, 'en')}`,
      body: facts.reason
        ? `It was cancelled. Reason: ${facts.reason}`
        : `It has left your schedule for ${facts.term}.`,
    }),
    es: facts => ({
      title: `Ya no dictas ${nameGroup(facts, 'es')}`,
      body: facts.reason
        ? `Se canceló. Motivo: ${facts.reason}`
        : `Salió de tu horario de ${facts.term}.`,
    }),
  }),
  teacher_lost: defineNotice<
    GroupInTerm & {
      teacher: string;
      others: number;
      sectionId: string;
      programId: string;
    }
  >({
    link: ({ others, sectionId, programId, termId }) =>
      others > 0
        ? `/offer?programId=${programId}&termId=${termId}&show=teacherless`
        : `/sections/${sectionId}`,
    en: facts => ({
      title: `${facts.teacher} is no longer an active teacher`,
      body: `Assign someone else in ${facts.term} to ${nameGroup(facts, 'en')}${facts.others ? `, and ${facts.others} more` : ''}.`,
    }),
    es: facts => ({
      title: `${facts.teacher} ya no tiene activo el rol de docente`,
      body: `Asigna a otra persona en ${facts.term} para ${nameGroup(facts, 'es')}${facts.others ? `, y ${facts.others} más` : ''}.`,
    }),
  }),
  section_moved: defineNotice<
    GroupInTerm & { times: WeeklyTime[]; rooms: string[] }
  >({
    link: toSchedule,
    en: facts => ({
      title: `New time or room for ${nameGroup(facts, 'en')}`,
      body: `Time: ${describeTimes(facts.times, 'en') || 'to be set'}. Room: ${facts.rooms.join(', ') || 'to be set'}.`,
    }),
    es: facts => ({
      title: `Cambio de horario o aula en ${nameGroup(facts, 'es')}`,
      body: `Horario: ${describeTimes(facts.times, 'es') || 'por definir'}. Aula: ${facts.rooms.join(', ') || 'por definir'}.`,
    }),
  }),
  section_cancelled: defineNotice<GroupInTerm & { reason: string }>({
    link: toEnrollment,
    en: facts => ({
      title: `${nameGroup(facts, 'en')} was cancelled`,
      body: `You are no longer enrolled in it. Reason: ${facts.reason}`,
    }),
    es: facts => ({
      title: `Se canceló ${nameGroup(facts, 'es')}`,
      body: `Ya no hace parte de tu matrícula. Motivo: ${facts.reason}`,
    }),
  }),
  corequisite_stranded: defineNotice<GroupInTerm & { neededBy: string }>({
    link: toEnrollment,
    en: ({ course, neededBy }) => ({
      title: `${neededBy} has lost its corequisite`,
      body: `Enroll in another section of ${course}, or talk to your program's director.`,
    }),
    es: ({ course, neededBy }) => ({
      title: `${neededBy} quedó sin su correquisito`,
      body: `Matricula otro grupo de ${course} o habla con la dirección de tu programa.`,
    }),
  }),
};
