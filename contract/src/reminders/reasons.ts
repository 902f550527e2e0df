import { defineReason } from '../core';

export const remindersReasons = {
  too_many_deadlines: defineReason<{ limit: number }>(409, {
    en: ({ limit }) => `A record holds at most ${limit} due dates`,
    es: ({ limit }) => `Un registro admite como máximo ${limit} plazos`,
  }),
};
