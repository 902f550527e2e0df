import { defineNotice } from '../core';
import type { StudentStatus } from '../registry/schemas';

interface AboutRecord {
  recordId: string;
}

const progressLink = ({ recordId }: AboutRecord): string =>
  `/progress?recordId=${recordId}`;
const transcriptLink = ({ recordId }: AboutRecord): string =>
  `/transcript?recordId=${recordId}`;

export const progressNotices = {
  student_status_changed: defineNotice<
    AboutRecord & {
      program: string;
      status: Exclude<StudentStatus, 'graduated'>;
      reason: string;
      dropped: string[];
    }
  >({
    link: progressLink,
    en: ({ program, status, reason, dropped }) => ({
      title: {
        active: `You are active again in ${program}`,
        on_leave: `You are on leave from ${program}`,
        withdrawn: `You were withdrawn from ${program}`,
      }[status],
      body: `${dropped.length > 0 ? `Enrollments dropped: ${dropped.join(', ')}. ` : ''}Reason: ${reason}`,
    }),
    es: ({ program, status, reason, dropped }) => ({
      title: {
        active: `Se registró tu reingreso a ${program}`,
        on_leave: `Se registró tu reserva de cupo en ${program}`,
        withdrawn: `Se registró tu retiro de ${program}`,
      }[status],
      body: `${dropped.length > 0 ? `Matrículas canceladas: ${dropped.join(', ')}. ` : ''}Motivo: ${reason}`,
    }),
  }),
  plan_moved: defineNotice<
    AboutRecord & {
      program: string;
      version: number;
      earnedCredits: number;
      totalCredits: number;
      reason: string;
    }
  >({
    link: progressLink,
    en: ({ program, version, earnedCredits, totalCredits, reason }) => ({
      title: `You now follow version ${version} of the ${program} plan`,
      body: `You have earned ${earnedCredits} of its ${totalCredits} credits. Reason: ${reason}`,
    }),
    es: ({ program, version, earnedCredits, totalCredits, reason }) => ({
      title: `Ahora sigues la versión ${version} del plan de ${program}`,
      body: `Llevas ${earnedCredits} de sus ${totalCredits} créditos. Motivo: ${reason}`,
    }),
  }),
  equivalence_removed: defineNotice<
    AboutRecord & { course: string; reason: string }
  >({
    link: progressLink,
    en: ({ course, reason }) => ({
      title: `${course} no longer counts as passed`,
      body: `The equivalence that gave it to you was removed. Reason: ${reason}`,
    }),
    es: ({ course, reason }) => ({
      title: `${course} ya no cuenta como aprobada`,
      body: `Se eliminó la equivalencia con la que la tenías. Motivo: ${reason}`,
    }),
  }),
  results_recognised: defineNotice<
    AboutRecord & { course: string; count: number }
  >({
    link: transcriptLink,
    en: ({ course, count }) => ({
      title: `The registrar recognised ${count === 1 ? `your result in ${course}` : `${count} of your results`}`,
      body: 'Your transcript is up to date.',
    }),
    es: ({ course, count }) => ({
      title: `Registro Académico reconoció ${count === 1 ? `tu resultado de ${course}` : `${count} resultados tuyos`}`,
      body: 'Tu historia académica ya está al día.',
    }),
  }),
  recognised_result_amended: defineNotice<
    AboutRecord & { course: string; annulled: boolean; reason: string }
  >({
    link: transcriptLink,
    en: ({ course, annulled, reason }) => ({
      title: `Your recognised result in ${course} was ${annulled ? 'annulled' : 'corrected'}`,
      body: `Reason: ${reason}`,
    }),
    es: ({ course, annulled, reason }) => ({
      title: `Se ${annulled ? 'anuló' : 'corrigió'} tu resultado reconocido de ${course}`,
      body: `Motivo: ${reason}`,
    }),
  }),
};
