import {test as base, expect} from '@playwright/test';
import {AppDriver} from './appDriver';

/** Every test fails on an uncaught error and on a request that would leave loopback. */
export const test = base.extend<{app: AppDriver}>({
  app: [
    async ({page, context}, runTest) => {
      const problems = [];
      const isExternal = url => url.hostname !== '127.0.0.1' && url.hostname !== '';
      await context.route(isExternal, route => {
        problems.push(`external request: ${route.request().url()}`);
        return route.abort();
      });
      await context.routeWebSocket(isExternal, socket =>
        problems.push(`external socket: ${socket.url()}`),
      );
      page.on('pageerror', error => problems.push(error.stack));
      await runTest(new AppDriver(page));
      expect(problems).toEqual([]);
    },
    {auto: true},
  ],
});

export {expect};
