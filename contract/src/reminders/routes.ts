import { page, type Routes } from '../core';
import {
  agendaCounts,
  agendaItem,
  agendaQuery,
  agendaScope,
  reminder,
} from './schemas';

const access = [
  'teacher',
  'director',
  'registrar',
  'research_officer',
  'legal_officer',
] as const;

export const remindersRoutes = {
  listReminders: {
    method: 'GET',
    path: '/me/reminders',
    summary: 'Your nearest reminders, for a phone to schedule as alerts',
    access,
    response: page(reminder),
  },
  listAgenda: {
    method: 'GET',
    path: '/agenda',
    summary: "Your open deadlines and your office's, the earliest first",
    access,
    query: agendaQuery,
    response: page(agendaItem),
  },
  countAgenda: {
    method: 'GET',
    path: '/agenda/counts',
    summary: 'How many deadlines are overdue, due this week and due later',
    access,
    query: agendaScope,
    response: agendaCounts,
  },
} as const satisfies Routes;
