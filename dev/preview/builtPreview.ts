import { viteConfig } from './viteConfig';

export interface Preview {
  url: string;
  stop(): Promise<void>;
}

export async function buildPreview(): Promise<void> {
  const { build } = await import('vite');
  await build(viteConfig('production'));
}

/** Serves the last build on a free port, in front of one API. */
export async function serveBuiltPreview(apiUrl: string): Promise<Preview> {
  const { preview } = await import('vite');
  const server = await preview({
    ...viteConfig('production', apiUrl),
    preview: { port: 0 },
  });
  return {
    url: server.resolvedUrls?.local[0] ?? '',
    stop: () => server.close(),
  };
}
