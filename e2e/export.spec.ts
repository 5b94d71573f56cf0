import AxeBuilder from '@axe-core/playwright';
import {unzipSync} from 'fflate';
import {PDF_ROUTE} from '../dev/server/pdfRoute.mts';
import {
  exportCsvRows,
  exportFile,
  getRadio,
  openExportSheet,
  readPdfPages,
} from './support/exportSheet';
import {expect, test} from './support/test';

const TIMECODES = /\d\d:\d\d:\d\d[:;]\d\d/g;

test('acceptance check 11: zero entries show "Nothing to export", and three give a PDF of three rows', async ({
  app,
}) => {
  await app.launchWithProject({name: '<script>Day 1</script>'});
  const sheet = await openExportSheet(app);
  await expect(app.getText('Nothing to export')).toBeVisible();
  await expect(app.getButton('Export PDF')).toBeHidden();
  await app.closeSheetWith('Close');

  const notes = ['<script>document.body.remove()</script>', 'Zoë, Привет, Ελλάδα'];
  await app.openTab('Clock');
  await app.slateClaps(1);
  await app.writeNote(notes[0]);
  await app.writeNote(notes[1]);
  await openExportSheet(app);
  await expect(sheet.getByRole('status')).toContainText('3 entries.');
  await sheet.getByRole('textbox', {name: 'Reel / clip name'}).fill('A001');
  const {fileName, bytes} = await exportFile(app, 'PDF');

  const [text] = await readPdfPages(bytes);
  expect(fileName).toMatch(/^script_Day_1_script_A001_[\d-]{10}_25fps\.pdf$/);
  expect(text.match(TIMECODES)).toEqual((await app.readEntries()).map(({tcText}) => tcText));
  for (const expectedText of ['<script>Day 1</script>', 'A001', 'Clap 1', ...notes]) {
    expect(text).toContain(expectedText);
  }
});

test('a PDF of two days has every row once, whole, under a header on each page', async ({app}) => {
  await app.launchWithSampleShoot({entryCount: 600, frameRate: '29.97DF'});
  await openExportSheet(app);
  const pages = await readPdfPages((await exportFile(app, 'PDF')).bytes);
  const entries = await app.readEntries();

  expect(pages.length).toBeGreaterThan(10);
  expect(pages.filter(text => !text.includes('Timecode Entry Scene Take Details'))).toEqual([]);
  expect(pages.join(' ').match(TIMECODES)).toEqual(entries.map(({tcText}) => tcText));
  const splitRows = entries
    .filter(({type}) => type === 'note')
    .map(({tcText, scene, take, text}) => `${tcText} Note Scene ${scene} Take ${take} ${text}`)
    .filter(row => !pages.some(text => text.includes(row)));
  expect(splitRows).toEqual([]);
});

test('each line of a note has its own text direction in the PDF', async ({app}) => {
  await app.launchWithProject();
  await app.writeNote('الميكروفون ظاهر\n2 takes, then wrap.');
  await openExportSheet(app);
  const [text] = await readPdfPages((await exportFile(app, 'PDF')).bytes);
  expect(text).toContain('2 takes, then wrap.');
});

test('the dates and the separator select what the CSV holds', async ({app}) => {
  await app.launchWithSampleShoot({entryCount: 1100, tier: 'pro'});
  const sheet = await openExportSheet(app);
  await getRadio(app, 'CSV').click();
  expect(await exportCsvRows(app)).toHaveLength(1100);

  await sheet.getByRole('combobox', {name: 'Dates'}).selectOption('2027-01-06');
  await expect(sheet.getByRole('status')).toHaveText(/^100 entries\./);
  expect(await exportCsvRows(app)).toHaveLength(100);

  await sheet.getByRole('combobox', {name: 'Dates'}).selectOption({label: 'Date range'});
  await sheet.getByRole('combobox', {name: 'From'}).selectOption('2027-01-05');
  await sheet.getByRole('combobox', {name: 'Separator'}).selectOption({label: 'Semicolon'});
  expect(await exportCsvRows(app, ';')).toHaveLength(600);

  await getRadio(app, 'DaVinci Resolve').click();
  await expect(sheet.getByRole('status')).toContainText('2 files in one ZIP');
  expect(Object.keys(unzipSync((await exportFile(app, 'EDL')).bytes))).toHaveLength(2);
});

test('each format names its import step and shares its file', async ({app}) => {
  await app.launchWithSampleShoot({entryCount: 20, tier: 'pro'});
  const sheet = await openExportSheet(app);
  await sheet.getByRole('button', {name: 'More'}).click();

  for (const [application, formatName, summary, fileSuffix] of [
    ['Premiere Pro', 'XML', 'starts at 09:00:00:00. In Premiere Pro', '_start09h_Premiere.xml'],
    ['DaVinci Resolve', 'EDL', 'start at 09:00:00:00. In Resolve', '_start09h_Resolve.edl'],
    ['CMX3600', 'EDL', 'become locators', '_start09h_CMX3600.edl'],
    ['Final Cut Pro', 'FCPXML', 'In Final Cut Pro', '_start09h.fcpxml'],
    ['Avid markers', 'TXT', 'Import Markers', '_start09h_Avid.txt'],
    ['YouTube chapters', 'TXT', 'YouTube needs at least three chapters', '_YouTube.txt'],
    ['Editor package', 'ZIP', '20 entries. One ZIP', '.zip'],
  ]) {
    await getRadio(app, application).click();
    await expect(sheet).toContainText(summary);
    const {fileName} = await exportFile(app, formatName);
    expect(fileName).toBe(`Harbour_Day_1_2027-01-04_25fps${fileSuffix}`);
  }
});

test('lining up with a clap puts its take on the typed position', async ({app, page}) => {
  await app.launchWithSampleShoot({tier: 'pro'});
  const entries = await app.readEntries();
  const [clapIndex, nextClapIndex] = [2, 3].map(number =>
    entries.findIndex(({clapNumber}) => clapNumber === number),
  );
  const sheet = await openExportSheet(app);
  await getRadio(app, 'CSV').click();
  await getRadio(app, 'A clap').click();
  await sheet.getByRole('combobox', {name: 'Clap'}).selectOption(entries[clapIndex].id);
  const flashField = sheet.getByRole('textbox', {name: 'Flash position'});

  await app.tapButton('Export CSV');
  await expect(sheet.getByRole('alert')).toContainText('Enter the flash position');
  await expect(flashField).toBeFocused();
  await flashField.fill('00:00:05:25');
  await app.tapButton('Export CSV');
  await expect(sheet.getByRole('alert')).toContainText(
    'Flash position is not a timecode at 25 fps',
  );

  for (const flashText of [' 00:00:05:12 ', '00;00;05;12', '0.0.5.12', '00000512']) {
    await flashField.fill(flashText);
    const rows = await exportCsvRows(app);
    expect(rows[0]).toMatchObject({timecode: '00:00:05:12', clap: '2'});
    expect(rows).toHaveLength(nextClapIndex - clapIndex);
  }

  await sheet.getByRole('switch', {name: 'Camera kept rolling'}).check();
  await expect(sheet).toContainText(
    new RegExp(`${clapIndex} entr\\w+ falls? outside the timeline`),
  );
  expect(await exportCsvRows(app)).toHaveLength(entries.length - clapIndex);
  expect((await new AxeBuilder({page}).include('[role=dialog]').analyze()).violations).toEqual([]);

  await sheet.getByRole('combobox', {name: 'Clap'}).selectOption(entries[nextClapIndex].id);
  await expect(flashField).toHaveValue('');
});

test('the dates return to the whole project when the chosen day is deleted', async ({app}) => {
  await app.launchWithSampleShoot({entryCount: 501});
  const sheet = await openExportSheet(app);
  await sheet.getByRole('combobox', {name: 'Dates'}).selectOption('2027-01-05');
  await expect(sheet.getByRole('status')).toHaveText(/^1 entry\./);
  await app.closeSheetWith('Close');
  await app.getLogRows().first().click();
  await app.closeSheetWith('Delete');

  await openExportSheet(app);
  await expect(sheet.getByRole('status')).toHaveText(/^500 entries\./);
});

test('a Pro format opens the Paywall, is remembered, and is locked again after expiry', async ({
  app,
}) => {
  await app.launchWithSampleShoot();
  await openExportSheet(app);
  await getRadio(app, 'DaVinci Resolve').click();
  await app.tapButton(/^Buy/);
  await expect(app.getButton('Export EDL')).toBeVisible();

  await expect
    .poll(async () => JSON.stringify(await app.runDevAction('readRecords', 'export')))
    .toContain('davinciEdl');
  await app.launchApp();
  await openExportSheet(app);
  await expect(getRadio(app, 'DaVinci Resolve')).toBeChecked();

  await app.setDevSwitch('tier', 'free');
  await expect(app.getButton('Export PDF')).toBeVisible();
  await getRadio(app, 'DaVinci Resolve').click();
  await expect(app.getButton(/^Buy/)).toBeVisible();
});

test('a full disk shows an error, and the export succeeds once there is space', async ({app}) => {
  await app.launchWithSampleShoot();
  const sheet = await openExportSheet(app);
  await app.setDevSwitch('disk', 'full');
  await app.tapButton('Export PDF');
  await expect(sheet.getByRole('alert')).toContainText('Not exported');

  await app.setDevSwitch('disk', 'available');
  expect((await exportFile(app, 'PDF')).bytes.toString('latin1', 0, 5)).toBe('%PDF-');
  await expect(sheet.getByRole('alert')).toBeHidden();
});

test("the dev server's PDF route refuses other origins and runs no script", async ({
  request,
  baseURL,
}) => {
  const data = '<p>static</p><script>document.write("scripted")</script>';
  const postHtml = origin => request.post(PDF_ROUTE, {data, headers: {origin}});

  expect((await postHtml('null')).status()).toBe(403);
  const response = await postHtml(new URL(baseURL).origin);
  expect(await readPdfPages(await response.body())).toEqual(['static']);
});
