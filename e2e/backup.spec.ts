import {readFixture, replaceInFixture} from '../__tests__/backup/support';
import type {AppDriver} from './support/appDriver';
import {expect, test} from './support/test';

async function restoreBytes(app: AppDriver, bytes: Uint8Array) {
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.tapButton('Restore a backup'),
  ]);
  await fileChooser.setFiles({
    name: 'backup.zip',
    mimeType: 'application/zip',
    buffer: Buffer.from(bytes),
  });
}

test('a backup restores from Onboarding, with its recording and its clap counter', async ({
  app,
}) => {
  await app.launchApp();
  await restoreBytes(app, readFixture());
  await expect(app.getText('Restored “Café, Night 2” with 6 entries.')).toBeVisible();
  await app.slateClaps();
  await app.openTab('Log');
  await expect(app.getLogRows()).toHaveCount(7);
  const entries = await app.readEntries();
  expect(entries[6].clapNumber).toBe(28);
  expect(await app.runDevAction('listFiles', '/data')).toEqual([`/data/${entries[2].audioPath}`]);
});

test('on the free tier, a backup restores beside the project that it came from', async ({app}) => {
  await app.launchWithProject();
  await app.writeNote('Boom in frame');
  await app.openTab('Projects');
  await app.tapButton('Options for Day 1');
  const {fileName, bytes} = await app.receiveSharedFile(() => app.tapButton('Back up'));
  expect(fileName).toMatch(/^Day_1_\d{4}-\d\d-\d\d_backup\.zip$/);
  await app.closeSheetWith('Close');

  await restoreBytes(app, bytes);
  await expect(app.getText('Day 1 (2)')).toBeVisible();
  const [original, copy] = await app.readEntries();
  expect(copy.projectId).not.toBe(original.projectId);
  expect(copy).toEqual({...original, id: copy.id, projectId: copy.projectId});
});

test('a refusal names its cause and changes nothing', async ({app, page}) => {
  await app.launchApp();
  for (const [bytes, reason] of [
    [readFixture().slice(0, -200), 'This file is not a complete ZIP file.'],
    [
      replaceInFixture('clapmark-backup.json', '"version": 1', '"version": 2'),
      'This backup is from a newer Clapmark.',
    ],
    [
      replaceInFixture('clapmark-backup.json', '"entryCount": 6', '"entryCount": 100001'),
      'A backup can hold at most 100,000 entries.',
    ],
    [
      replaceInFixture('entries/1.json', 'audio/3', '../3'),
      'This backup points to files outside itself.',
    ],
    [replaceInFixture('entries/1.json', 'audio/3', 'audio/4'), 'audio/4.wav is missing'],
  ] as const) {
    await restoreBytes(app, bytes);
    await expect(page.getByRole('alert')).toContainText(`Nothing was restored. ${reason}`);
  }
  expect(await app.runDevAction('readRecords', 'project:')).toEqual({});
  expect(await app.runDevAction('listFiles', '/cache')).toEqual([]);
});

test('a full disk is reported for a restore and for a backup', async ({app}) => {
  await app.launchWithProject();
  await app.openTab('Projects');
  await app.setDevSwitch('disk', 'full');
  await restoreBytes(app, readFixture());
  await expect(app.getText(/^Nothing was restored.*Free up some space/)).toBeVisible();
  await app.tapButton('Options for Day 1');
  await app.tapButton('Back up');
  await expect(app.getText(/^No backup was made.*Free up some space/)).toBeVisible();
});
