import {startPreviewServer} from '../../dev/server/previewServer';

export default async function startServer() {
  const {url, stopServer} = await startPreviewServer();
  process.env.CLAPMARK_URL = url;
  return stopServer;
}
