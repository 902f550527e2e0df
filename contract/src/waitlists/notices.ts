import { defineNotice, type Language, type Reason } from '../core';
import { describeReason } from '../reasons';

interface AboutLine {
  course: string;
  group: string;
  termId: string;
}

type AboutPlace = AboutLine & { recordId: string };

const termLink = ({ termId }: AboutLine): string =>
  `/enrollment?termId=${termId}`;

const link = (place: AboutPlace): string =>
  `${termLink(place)}&recordId=${place.recordId}`;

const inWords = (reasons: Reason[], language: Language): string =>
  reasons.map(reason => describeReason(reason, language)).join('\n');

export const waitlistsNotices = {
  waitlist_seated: defineNotice<AboutPlace>({
    link,
    en: ({ course, group }) => ({
      title: `You got a seat in ${course}`,
      body: `Your wait is over: you are now enrolled in group ${group}.`,
    }),
    es: ({ course, group }) => ({
      title: `Conseguiste cupo en ${course}`,
      body: `Terminó la espera: ya tienes matriculado el grupo ${group}.`,
    }),
  }),
  waitlist_passed_over: defineNotice<AboutPlace & { reasons: Reason[] }>({
    link,
    en: ({ course, group, reasons }) => ({
      title: `We could not give you a seat in ${course}`,
      body: `${inWords(reasons, 'en')}\nYou keep your place in the waitlist of group ${group}.`,
    }),
    es: ({ course, group, reasons }) => ({
      title: `No pudimos darte un cupo en ${course}`,
      body: `${inWords(reasons, 'es')}\nConservas tu puesto en la lista de espera del grupo ${group}.`,
    }),
  }),
  waitlist_left: defineNotice<AboutLine>({
    link: termLink,
    en: ({ course, group }) => ({
      title: `You left the waitlist for ${course}`,
      body: `Your enrollment changed, so you no longer wait for a seat in group ${group}.`,
    }),
    es: ({ course, group }) => ({
      title: `Saliste de la lista de espera de ${course}`,
      body: `Tu matrícula cambió, así que ya no esperas cupo en el grupo ${group}.`,
    }),
  }),
  waitlist_ended: defineNotice<AboutLine>({
    link: termLink,
    en: ({ course, group }) => ({
      title: `The waitlist for ${course} has ended`,
      body: `Group ${group} takes no more students, and you did not get a seat in it.`,
    }),
    es: ({ course, group }) => ({
      title: `Terminó la lista de espera de ${course}`,
      body: `El grupo ${group} ya no recibe estudiantes y no alcanzaste cupo en él.`,
    }),
  }),
};
