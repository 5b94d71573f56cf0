// Whole shoots, from the first launch to the editor's files.
import {strFromU8, unzipSync} from 'fflate';
import {toFrameIndex} from '../__tests__/export/support/fixtures';
import {READERS} from '../__tests__/export/support/readers';
import {parseWavFile} from '../__tests__/voice/support/wavFile';
import {SCRIPTED_TRANSCRIPT} from '../dev/fakes/transcriber';
import {DAY_MS, MINUTE_MS} from '../services/timecode';
import {exportFile, getRadio, openExportSheet, readPdfPages} from './support/exportSheet';
import {expect, test} from './support/test';

test.describe.configure({timeout: 240_000});

/** Launches the app after the phone has slept until `timeOfDay` on a later date. */
async function launchAt(app, timeOfDay, {name, frameRate, ...switches}) {
  await app.launchApp(switches);
  await app.runDevAction(
    'advanceClock',
    2 * DAY_MS - (Date.now() % DAY_MS) + Date.parse(`1970-01-01T${timeOfDay}Z`),
  );
  await app.submitProjectForm(name, frameRate);
  await expect(app.getTimecode()).toHaveValue(new RegExp(`^${timeOfDay}:`));
}

function waitMinutes(app, minuteCount) {
  return app.runDevAction('advanceClock', minuteCount * MINUTE_MS);
}

test('a solo shoot with a camera that has no timecode', async ({app, page}) => {
  await launchAt(app, '09:30', {name: 'Café interview', frameRate: '25'});
  await app.setScene('3a');
  await app.slateClaps();
  await waitMinutes(app, 1);
  await app.writeNote('False start');
  await app.tapButton('Increase Take');
  await app.slateClaps();
  await waitMinutes(app, 2);
  await app.writeNote('Use this answer');
  await app.tapButton('Marker');
  await app.tapButton('Buy Pro');
  await app.tapButton('Good Take');
  await expect(app.getButton('Undo')).toBeVisible();

  await waitMinutes(app, 9 * 60);
  await app.launchApp();
  const entries = await app.readEntries();
  await openExportSheet(app);
  const [report] = await readPdfPages((await exportFile(app, 'PDF')).bytes);
  expect(entries.filter(({tcText}) => !report.includes(tcText))).toEqual([]);
  await getRadio(app, 'Premiere Pro').click();
  await getRadio(app, 'A clap').click();
  await page.getByRole('textbox', {name: 'Flash position'}).fill(' 00.00.07.12 ');
  const {markers} = READERS.premiereXml(strFromU8((await exportFile(app, 'XML')).bytes), '25');
  const takeEntries = entries.slice(2);
  expect(markers.map(({name}) => name)).toEqual(['Clap 2', 'Note: Use this answer', 'Good Take']);
  expect(markers.map(({position}) => position)).toEqual(
    takeEntries.map(({tcFrames}) => 7 * 25 + 12 + tcFrames - takeEntries[0].tcFrames),
  );
});

test('two cameras at 23.976, jammed to a recorder, with LTC and voice notes', async ({
  app,
  page,
}) => {
  const frameRate = '23.976';
  await launchAt(app, '08:10', {
    name: 'Harbour',
    frameRate,
    tier: 'pro',
    masterRate: frameRate,
    microphoneSignal: 'ramp',
    transcriber: 'scripted',
  });
  await app.tapButton('Phone clock');
  await app.closeSheetWith('Sync tools');
  await app.tapButton('Jam from a cable');
  await app.tapButton('Jam');
  await app.tapButton('LTC out');
  await page.getByRole('radio', {name: 'Both'}).click();
  await app.tapButton('Start');
  await app.tapButton('Back');
  await app.slateClaps(2);
  await waitMinutes(app, 3);

  await app.tapButton('Voice');
  await expect(app.getText(/^Pre-roll: ([2-9]|1\d) /)).toBeVisible();
  await app.getButton('Record').click({delay: 1500});
  await expect(app.getText(SCRIPTED_TRANSCRIPT)).toBeVisible();
  await app.tapButton('Back');
  await app.markGoodTake();

  await waitMinutes(app, 4 * 60);
  await app.tapButton('Re-jam');
  await app.tapButton('Jam');
  await expect(app.getButton('Jammed just now')).toBeVisible();
  await expect(app.getButton('LTC running')).toBeVisible();
  await app.setScene('2');
  await app.slateClaps();

  await openExportSheet(app);
  await getRadio(app, 'Editor package').click();
  const files = Object.entries(unzipSync((await exportFile(app, 'ZIP')).bytes));
  const findFile = pattern => files.find(([path]) => pattern.test(path))[1];
  const entries = await app.readEntries();
  expect(entries.map(({type, tcText}) => `${type} ${tcText.slice(0, 2)}`)).toEqual([
    'clap 09',
    'clap 09',
    'voice 09',
    'goodTake 09',
    'clap 13',
  ]);
  for (const [format, pattern] of [
    ['premiereXml', /\.xml$/],
    ['davinciEdl', /resolve.*\.edl$/i],
    ['csv', /\.csv$/],
  ]) {
    const {markers} = READERS[format](strFromU8(findFile(pattern)), frameRate);
    expect(markers.map(({position}) => position)).toEqual(entries.map(({tcFrames}) => tcFrames));
    expect(markers[2].name).toContain(SCRIPTED_TRANSCRIPT);
  }
  expect(parseWavFile(findFile(/\.wav$/)).timeReference).toBe(entries[2].preRollTcFrames * 2002);
});

test('a night shoot at 29.97DF across midnight, offline', async ({app, context}) => {
  await launchAt(app, '23:50', {name: 'Night exterior', frameRate: '29.97DF', tier: 'pro'});
  await app.setDevSwitch('store', 'offline');
  await app.slateClaps();
  await waitMinutes(app, 20);
  await app.launchApp();
  await context.setOffline(true);
  await app.markGoodTake();
  await app.writeNote('Siren');

  await app.openTab('Log');
  await expect(app.getLogRows()).toHaveText([
    /00:1\d:\d\d;\d\dSiren/,
    /Good Take/,
    /23:5\d:\d\d;\d\dClap 1 · Good/,
  ]);
  await expect(app.getText(/^\w+day,? \d+ \w+ \d{4}$/)).toHaveCount(1);
  const [clap, ...laterEntries] = await app.readEntries();
  await openExportSheet(app);
  await getRadio(app, 'Premiere Pro').click();
  const sequence = READERS.premiereXml(strFromU8((await exportFile(app, 'XML')).bytes), '29.97DF');
  expect(sequence.startPosition).toBe(toFrameIndex('23:00:00;00', '29.97DF'));
  expect(sequence.markers.map(({position}) => position)).toEqual([
    clap.tcFrames,
    ...laterEntries.map(({tcFrames}) => tcFrames + 2_589_408),
  ]);
  await getRadio(app, 'DaVinci Resolve').click();
  const edlFiles = Object.values(unzipSync((await exportFile(app, 'EDL')).bytes));
  expect(
    edlFiles.map(bytes =>
      READERS.davinciEdl(strFromU8(bytes), '29.97DF').markers.map(({position}) => position),
    ),
  ).toEqual([[clap.tcFrames], laterEntries.map(({tcFrames}) => tcFrames)]);
});
