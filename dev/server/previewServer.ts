/** Builds the browser app with production React, and serves it on a free loopback port. */
export async function startPreviewServer(): Promise<{url: string; stopServer(): Promise<void>}> {
  const {build, preview} = await import('vite');
  const config = {configFile: 'dev/vite.config.mts', logLevel: 'error'} as const;
  await build(config);
  const server = await preview({...config, preview: {port: 0}});
  return {url: server.resolvedUrls!.local[0], stopServer: () => server.close()};
}
