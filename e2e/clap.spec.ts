import {expect, test} from './support/test';

test('acceptance check 2: two taps at take 3 log claps 1 and 2', async ({app}) => {
  await app.launchWithProject();
  await app.tapButton('Increase Take');
  await app.tapButton('Increase Take');
  await app.slateClaps(2);
  const entries = await app.readEntries();
  expect(entries).toMatchObject([1, 2].map(clapNumber => ({type: 'clap', clapNumber, take: 3})));
  expect(entries[1].tcFrames).toBeGreaterThan(entries[0].tcFrames);
  await app.openTab('Log');
  await expect(app.getLogRows()).toHaveText([/Clap 2.*Take 3/, /Clap 1.*Take 3/]);
});

test('the flash starts on the logged frame and lasts two frames, then the slate holds', async ({
  app,
  page,
}) => {
  await page.clock.install({time: '2027-01-07T10:00:00Z'});
  await app.launchWithProject();
  await app.tapButton('Clap');
  await page.clock.pauseAt('2027-01-07T10:01:00Z');
  await page.clock.runFor(100);
  await page.getByTestId('slate').click();
  await expect.poll(() => app.readEntries()).toHaveLength(1);
  const [entry] = await app.readEntries();
  await page.getByTestId('flash').evaluate(flash => {
    window.whiteTimesMs = [];
    setInterval(
      () => flash.style.opacity === '1' && window.whiteTimesMs.push(Date.now() % 86_400_000),
      4,
    );
  });
  await page.clock.runFor(1000);
  // The page draws every 16 ms, for presentation one refresh later.
  const whiteTimesMs = await page.evaluate(() => window.whiteTimesMs);
  expect(Math.abs(whiteTimesMs[0] - entry.tcFrames * 40)).toBeLessThanOrEqual(20);
  expect(whiteTimesMs.length * 4).toBe(80);
  await expect(app.getTimecode()).toHaveValue(entry.tcText);
  await expect(page.getByTestId('slate-clap')).toHaveText('1');
  await page.clock.resume();
  await expect(page.getByTestId('slate-clap')).toHaveText('2');
  await expect(app.getTimecode()).not.toHaveValue(entry.tcText);
});

test('50 rapid taps log claps 1 to 50', async ({app, page}) => {
  await app.launchWithProject();
  await app.tapButton('Clap');
  await page.getByTestId('slate').click({clickCount: 50});
  await expect
    .poll(async () => (await app.readEntries()).map(entry => entry.clapNumber))
    .toEqual(Array.from({length: 50}, (_, index) => index + 1));
});

test('the edge controls and a swipe down log no clap, and every exit restores brightness', async ({
  app,
  page,
}) => {
  const expectDisplay = expected =>
    expect.poll(() => app.runDevAction('getDisplayState')).toMatchObject(expected);
  await app.launchWithProject();
  await app.tapButton('Clap');
  await expectDisplay({brightness: 1, isKeptAwake: true});
  await app.tapButton('Next take');
  await expect(page.getByTestId('slate-take')).toHaveText('2');
  await app.tapButton('Options');
  await page.getByRole('switch', {name: 'Dim slate'}).click();
  await app.closeSheetWith('Done');
  await app.runDevAction('setForeground', false);
  await expectDisplay({brightness: null});
  await app.runDevAction('setForeground', true);
  await expectDisplay({brightness: 0.25});
  await app.swipeBy(page.getByTestId('slate'), 0, 200);
  await expect(page.getByTestId('slate')).toBeHidden();
  await expectDisplay({brightness: null, isKeptAwake: false});
  expect(await app.readEntries()).toEqual([]);
});

test('tail slate and MOS apply to one clap', async ({app, page}) => {
  await app.launchWithProject();
  await app.tapButton('Clap');
  await app.tapButton('Options');
  await page.getByRole('switch', {name: 'Tail slate'}).check();
  await page.getByRole('switch', {name: 'MOS'}).check();
  await app.closeSheetWith('Done');
  const slate = page.getByTestId('slate');
  await expect(slate).toHaveCSS('transform', 'matrix(-1, 0, 0, -1, 0, 0)');
  await slate.click();
  await expect(slate).toHaveCSS('transform', 'none');
  await slate.click();
  await app.tapButton('Close');
  await app.openTab('Log');
  await expect(app.getLogRows()).toHaveText([/Clap 2Scene/, /Clap 1 · Tail slate · MOS/]);
});

test('a clap on a full disk is reported and can be retried', async ({app, page}) => {
  await app.launchWithProject();
  await app.tapButton('Clap');
  await app.setDevSwitch('disk', 'full');
  await page.getByTestId('slate').click();
  const [, tcText] = /clap at (\S+) was not saved/.exec(
    await page.getByRole('alert').textContent(),
  );
  await app.tapButton('Close');
  await app.setDevSwitch('disk', 'available');
  await app.tapButton('Try again');
  await expect.poll(() => app.readEntries()).toMatchObject([{clapNumber: 1, tcText}]);
});

test.describe('on a touch screen', () => {
  test.use({hasTouch: true});

  test('each tap logs one clap, also while a thumb rests on the slate', async ({
    app,
    page,
    context,
  }) => {
    await app.launchWithProject();
    await app.tapButton('Clap');
    await page.getByTestId('slate').tap();
    const session = await context.newCDPSession(page);
    const dispatchTouch = (type, touchPoints) =>
      session.send('Input.dispatchTouchEvent', {type, touchPoints});
    const [thumb, finger] = [
      {id: 1, x: 8, y: 500},
      {id: 2, x: 200, y: 300},
    ];
    await dispatchTouch('touchStart', [thumb]);
    await Promise.all([
      dispatchTouch('touchStart', [thumb, finger]),
      dispatchTouch('touchEnd', [finger]),
    ]);
    await expect(page.getByTestId('slate-clap')).toHaveText('3');
    await dispatchTouch('touchEnd', []);
    await app.tapButton('Close');
    expect(await app.readEntries()).toHaveLength(2);
  });
});
