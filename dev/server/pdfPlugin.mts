import type {IncomingMessage, ServerResponse} from 'node:http';
import {text} from 'node:stream/consumers';
import {chromium} from 'playwright-core';
import type {Connect, Plugin} from 'vite';
import {getChromiumLaunchOptions} from './chromium.mts';
import {PDF_ROUTE} from './pdfRoute.mts';

async function printHtml(html: string): Promise<Buffer> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage({javaScriptEnabled: false, offline: true});
    await page.route('**', route => route.abort());
    await page.setContent(html);
    return await page.pdf({preferCSSPageSize: true});
  } finally {
    await browser.close();
  }
}

async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
  const {origin, host} = request.headers;
  if (request.method !== 'POST' || origin !== `http://${host}`) {
    response.writeHead(403).end(`${PDF_ROUTE} accepts only a same-origin POST`);
    return;
  }
  const pdf = await printHtml(await text(request));
  response.writeHead(200, {'Content-Type': 'application/pdf'}).end(pdf);
}

function addRoute({middlewares}: {middlewares: Connect.Server}): void {
  middlewares.use(PDF_ROUTE, (request, response, next) => {
    handleRequest(request, response).catch(next);
  });
}

/** Prints the report's HTML with Chromium, as the phone does with its web view. */
export function createPdfPlugin(): Plugin {
  return {name: 'clapmark-pdf', configureServer: addRoute, configurePreviewServer: addRoute};
}
