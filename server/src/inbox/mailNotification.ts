import {
  byId,
  describeNotice,
  routeAddress,
  routes,
  type InBothLanguages,
} from '@aulario/contract';
import type { Job } from '../platform/jobs';

const FOOTER: InBothLanguages<(url: string) => string> = {
  en: url =>
    `Open it in Aulario, on your phone:\n${url}\n\nYou can turn these e-mails off in your profile.`,
  es: url =>
    `Ábrelo en Aulario, desde tu teléfono:\n${url}\n\nPuedes desactivar estos correos en tu perfil.`,
};

export const mailNotification: Job = {
  run: async (payload, { db, mailer, settings }) => {
    const notice = await db
      .selectFrom('notifications')
      .innerJoin('users', 'users.id', 'notifications.userId')
      .select(['kind', 'facts', 'email', 'language'])
      .where('notifications.id', '=', byId.parse(payload).id)
      .executeTakeFirstOrThrow();
    const { title, body, link } = describeNotice(notice, notice.language);
    const url =
      settings.PUBLIC_URL +
      routeAddress(routes.service.openApp, { query: { link } });
    await mailer.send({
      to: notice.email,
      subject: title,
      text: `${body}\n\n${FOOTER[notice.language](url)}`,
    });
  },
};
