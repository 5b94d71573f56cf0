import {expect, test} from './support/test';

test('acceptance check 3: a note is stamped when its sheet opens', async ({app, page}) => {
  await page.clock.install({time: '2027-01-07T10:00:00Z'});
  await app.launchWithProject();
  await page.clock.pauseAt('2027-01-07T10:01:00.020Z');
  await app.tapButton('Note');
  await page.clock.runFor(10_000);
  await page.clock.resume();
  await app.tapButton('Boom in frame');
  await app.closeSheetWith('Save');
  await app.openTab('Log');
  await expect(app.getLogRows()).toHaveText([/10:01:00:00Boom in frame/]);
  const [{wallClock, updatedAt}] = await app.readEntries();
  expect(Date.parse(updatedAt) - Date.parse(wallClock)).toBeGreaterThanOrEqual(10_000);
});

test.describe('an open note', () => {
  test.beforeEach(async ({app}) => {
    await app.launchWithProject();
    await app.tapButton('Note');
  });

  test('reports invalid input beside its field', async ({app, page}) => {
    for (const [text, take, expectedMessage] of [
      ['  ', '1', 'Write a note or tap a phrase.'],
      ['x'.repeat(2001), '1', 'Too long. Use at most 2,000 characters.'],
      ['Plane', '0', 'Use a whole number from 1 to 999.'],
    ]) {
      await page.getByRole('textbox', {name: 'Note text'}).fill(text);
      await page.getByRole('textbox', {name: 'Take'}).fill(take);
      await app.tapButton('Save');
      await expect(page.getByRole('alert')).toHaveText(expectedMessage);
    }
    await app.closeSheetWith('Cancel');
    expect(await app.readEntries()).toEqual([]);
  });

  test('keeps its text on a full disk and through an accidental close, and saves once', async ({
    app,
    page,
  }) => {
    const text = '<script>alert(1)</script> {{name}} $t(common.save)';
    await page.getByRole('textbox', {name: 'Note text'}).fill(text);
    await app.setDevSwitch('disk', 'full');
    await app.tapButton('Save');
    await expect(page.getByRole('alert')).toContainText('storage may be full');
    await page.mouse.click(200, 20);
    await app.tapButton('Keep editing');
    await app.setDevSwitch('disk', 'available');
    await app.getButton('Save').dblclick();
    await expect(app.getSheet()).toBeHidden();
    await expect(app.getText(text)).toBeVisible();
    expect(await app.readEntries()).toMatchObject([{text}]);
  });

  test('keeps Save in the area that a keyboard leaves', async ({app, page}) => {
    await page.setViewportSize({width: 320, height: 300});
    await expect(app.getButton('Save')).toBeInViewport({ratio: 1});
  });
});
