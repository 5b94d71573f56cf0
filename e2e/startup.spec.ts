import {createServer} from 'vite';
import {expect, test} from './support/test';

test('the development server shows the app beside the developer panel', async ({app, page}) => {
  const server = await createServer({
    configFile: 'dev/vite.config.mts',
    logLevel: 'error',
    server: {port: 0, watch: null},
  });
  try {
    await server.listen();
    await page.setViewportSize({width: 1280, height: 900});
    await page.goto(server.resolvedUrls.local[0]);
    await expect(page.getByRole('heading', {name: 'Developer panel'})).toBeVisible({
      timeout: 60_000,
    });
    await app.submitProjectForm('Day 1');
    await app.writeNote('Plane');
    await expect(app.getText('Plane')).toBeVisible();
  } finally {
    await server.close();
  }
});

test('data of a newer version is left untouched', async ({app}) => {
  await app.launchWithProject();
  await app.runDevAction('writeRecords', {schemaVersion: '99'});
  const records = await app.runDevAction('readRecords', '');
  await app.launchApp();
  await expect(app.getText('Update Clapmark')).toBeVisible();
  expect(await app.runDevAction('readRecords', '')).toEqual(records);
});

test('a rendering error offers a restart that loses nothing', async ({app, page}) => {
  await app.launchWithProject();
  await app.writeNote('Plane');
  const original = await page.evaluateHandle(() => Date.prototype.toLocaleDateString);
  const setFormatter = toLocaleDateString =>
    Object.assign(Date.prototype, {toLocaleDateString}) && null;
  await page.evaluate(setFormatter, null);
  await app.openTab('Log');
  await expect(app.getText('Something went wrong')).toBeVisible();
  await page.evaluate(setFormatter, original);
  await app.tapButton('Restart');
  await app.openTab('Log');
  await expect(app.getLogRows()).toHaveText([/Plane/]);
});
