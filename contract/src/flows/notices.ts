import {
  defineNotice,
  type InBothLanguages,
  type Language,
  type NoticeText,
} from '../core';
import {
  flowOf,
  recordLink as link,
  stateName,
  type Standing,
} from '../flowTable';

interface Moved extends Standing {
  id: string;
  name: string;
  names?: InBothLanguages<string> | null;
  comment: string | null;
}

function announce(moved: Moved, news: string, language: Language): NoticeText {
  return {
    title: `${flowOf(moved.subject)?.name[language].one}: ${news.toLowerCase()}`,
    body: [moved.names?.[language] ?? moved.name, moved.comment]
      .filter(Boolean)
      .join('\n'),
  };
}

export const flowsNotices = {
  approval_pending: defineNotice<Moved>({
    link,
    en: moved => announce(moved, 'waiting for you', 'en'),
    es: moved => announce(moved, 'espera tu decisión', 'es'),
  }),
  approvals_handed_over: defineNotice<
    Pick<Moved, 'subject' | 'id'> & { count: number }
  >({
    link: handed => (handed.count === 1 ? link(handed) : '/approvals'),
    en: ({ count }) => ({
      title: 'Approvals have passed to you',
      body: `${count === 1 ? 'A record now waits' : `${count} records now wait`} for your decision.`,
    }),
    es: ({ count }) => ({
      title: 'Recibiste aprobaciones pendientes',
      body: `${count === 1 ? 'Un asunto espera' : `${count} asuntos esperan`} ahora tu decisión.`,
    }),
  }),
  state_changed: defineNotice<Moved>({
    link,
    en: moved => announce(moved, stateName(moved, 'en'), 'en'),
    es: moved => announce(moved, stateName(moved, 'es'), 'es'),
  }),
  step_passed: defineNotice<Moved>({
    link,
    en: moved => announce(moved, 'on to the next step', 'en'),
    es: moved => announce(moved, 'avanzó al siguiente paso', 'es'),
  }),
};
