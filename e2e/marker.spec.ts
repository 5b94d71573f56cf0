import {expect, test} from './support/test';

test.beforeEach(({app}) => app.launchWithProject({tier: 'pro'}));

test('acceptance check 6: Next Chapter at part 3 starts chapter 2, part 1, and undo goes back', async ({
  app,
}) => {
  await app.tapButton('Marker');
  await app.tapButton('Next Part');
  await app.tapButton('Next Part');
  await app.tapButton('Next Chapter');
  await expect(app.getText(/^Chapter 2 logged at \d\d:/)).toBeVisible();
  await expect(app.getText('Chapter2Part1')).toBeVisible();
  expect((await app.readEntries())[2]).toMatchObject({type: 'nextChapter', chapter: 2, part: 1});
  await app.tapButton('Undo');
  await expect(app.getText('Chapter1Part3')).toBeVisible();
  await expect.poll(() => app.readEntries()).toHaveLength(2);
});

test('Good Take marks the claps of its take in the Log', async ({app}) => {
  await app.slateClaps();
  await app.tapButton('Increase Take');
  await app.slateClaps();
  await app.markGoodTake();
  await app.openTab('Log');
  await expect(app.getLogRows()).toHaveText([/Good Take/, /Clap 2 · Good/, /Clap 1Scene/]);
});

test('after Next take, the take that was just slated can still be marked', async ({app}) => {
  await app.slateClaps();
  await app.tapButton('Increase Take');
  await app.tapButton('Marker');
  await app.tapButton('Mark take 1');
  await expect
    .poll(() => app.readEntries())
    .toMatchObject([{take: 1}, {type: 'goodTake', take: 1}]);
});
