import {expect, test} from './support/test';

test.beforeEach(async ({app}) => {
  await app.launchWithProject();
  await app.slateClaps();
  await app.setScene('2');
  await app.writeNote('Café door');
  await app.openTab('Log');
});

test('filters by type, scene and text', async ({app, page}) => {
  await page.getByRole('radio', {name: 'Claps'}).click();
  await expect(app.getLogRows()).toHaveText([/Clap 1/]);
  await page.getByRole('combobox', {name: 'Filter by scene'}).selectOption('2');
  await app.tapButton('Show all entries');
  await expect(app.getText('2 entries · 1 clap · 0 good takes')).toBeVisible();
  await page.getByRole('searchbox', {name: 'Search'}).fill(' CAFE ');
  await expect(app.getLogRows()).toHaveText([/Café door/]);
});

test('an edit survives a reload', async ({app, page}) => {
  await app.getLogRows().first().click();
  await page.getByRole('textbox', {name: 'Note text'}).fill('Door slam');
  await page.getByRole('textbox', {name: 'Take'}).fill('4');
  await app.closeSheetWith('Save');
  await app.launchApp();
  await app.openTab('Log');
  await expect(app.getLogRows()).toHaveText([/Door slamScene 2Take 4/, /Clap 1/]);
});

test('a swipe deletes with undo, and the button deletes for good after 5 s', async ({app}) => {
  await app.swipeBy(app.getLogRows().first(), -170, 0);
  await expect(app.getLogRows()).toHaveCount(1);
  await app.tapButton('Undo');
  await app.getLogRows().filter({hasText: 'Café door'}).click();
  await app.closeSheetWith('Delete');
  await expect.poll(() => app.readEntries()).toMatchObject([{type: 'clap'}]);
  await expect(app.getButton('Undo')).toBeHidden();
});

test('a damaged record is reported while the rest opens', async ({app}) => {
  const [clap] = await app.readEntries();
  await app.runDevAction('writeRecords', {[`entry:${clap.id}`]: '{'});
  await app.launchApp();
  await app.openTab('Log');
  await expect(app.getLogRows()).toHaveText([/Café door/]);
  await expect(app.getText(/^1 damaged record/)).toBeVisible();
});
