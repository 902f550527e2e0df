import type { Plugin } from 'vite';
import type { Preview } from './builtPreview';
import { DEV_STATE_PATH, type DevState } from './devState';
import { viteConfig } from './viteConfig';

const MAILS_SHOWN = 20;

function devPages({ mails, ...logins }: DevState): Plugin {
  return {
    name: 'dev-pages',
    configureServer({ middlewares }) {
      middlewares.use(DEV_STATE_PATH, (_request, response) => {
        response.setHeader('content-type', 'application/json');
        response.end(
          JSON.stringify({ ...logins, mails: mails.slice(0, MAILS_SHOWN) }),
        );
      });
      middlewares.use('/mailbox', (_request, response) => {
        const letters = mails
          .slice(0, MAILS_SHOWN)
          .map(
            mail =>
              `To: ${mail.to}\nDate: ${mail.receivedAt}\nSubject: ${mail.subject}\n\n${mail.text}`,
          );
        response
          .setHeader('content-type', 'text/plain; charset=utf-8')
          .setHeader('refresh', 5);
        response.end(letters.join(`\n${'─'.repeat(60)}\n`) || 'No mail yet.');
      });
    },
  };
}

/** Serves the screens from their source, reloading when it changes. */
export async function serveLivePreview(
  apiUrl: string,
  state: DevState,
): Promise<Preview> {
  const { createServer, mergeConfig } = await import('vite');
  const server = await createServer(
    mergeConfig(viteConfig('development', apiUrl), {
      plugins: [devPages(state)],
    }),
  );
  await server.listen();
  return {
    url: server.resolvedUrls?.local[0] ?? '',
    stop: () => server.close(),
  };
}
