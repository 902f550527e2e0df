import { defineReason } from '../core';

export const plannerReasons = {
  not_a_timetable: defineReason(409, {
    en: "A timetable takes at most one of the term's sections for each course that you picked",
    es: 'Un horario lleva como máximo un grupo del periodo por cada asignatura que elegiste',
  }),
};
