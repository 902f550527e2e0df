import { clockTime, defineReason, longDate } from '../core';
import type { TurnStart } from './turns';

export const registrationReasons = {
  on_hold: defineReason<{ reason: string }>(409, {
    en: ({ reason }) => `Your enrollment is on hold: ${reason}`,
    es: ({ reason }) => `Tienes un bloqueo de matrícula: ${reason}`,
  }),
  before_turn: defineReason<TurnStart>(409, {
    en: ({ date, startMin }) =>
      `Your turn to enroll begins on ${longDate(date, 'en')} at ${clockTime(startMin)}`,
    es: ({ date, startMin }) =>
      `Tu turno de matrícula empieza el ${longDate(date, 'es')} a las ${clockTime(startMin)}`,
  }),
  credit_limit: defineReason<{ course: string; total: number; limit: number }>(
    409,
    {
      en: ({ course, total, limit }) =>
        `${course} would take you to ${total} credits, and the limit is ${limit}`,
      es: ({ course, total, limit }) =>
        `Con ${course} llegarías a ${total} créditos y el tope es de ${limit}`,
    },
  ),
  not_an_average: defineReason(400, {
    en: 'An average is at most 5.0',
    es: 'Un promedio llega hasta 5,0',
  }),
  turn_asks_too_little: defineReason(400, {
    en: 'It must be higher than that of the next turn',
    es: 'Debe ser mayor que el del turno siguiente',
  }),
  turn_starts_early: defineReason(400, {
    en: 'It must start after the turn before',
    es: 'Debe empezar después del turno anterior',
  }),
  last_turn_limited: defineReason(400, {
    en: 'The last turn is for everyone else, so its minimum is 0',
    es: 'El último turno es para todos los demás, así que su mínimo es 0',
  }),
};
