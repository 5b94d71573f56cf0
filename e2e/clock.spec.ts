import {parseTimecode} from '../services/timecode';
import {expect, test} from './support/test';

test('acceptance check 1: a new project shows phone time and an empty log', async ({app, page}) => {
  await app.launchApp();
  await expect(page.getByRole('combobox', {name: 'Frame rate'})).toHaveValue('25');
  await app.submitProjectForm('Day 1');
  await expect(app.getText('Day 1')).toBeVisible();
  await expect(app.getText('25 fps')).toBeVisible();
  await expect
    .poll(async () => {
      const [text, utcMs] = await app.getTimecode().evaluate(input => [input.value, Date.now()]);
      return Math.abs(parseTimecode(text, '25') - Math.floor((utcMs % 86_400_000) / 40));
    })
    .toBeLessThanOrEqual(1);
  await app.openTab('Log');
  await expect(app.getText('No entries yet — tap Clap or Note')).toBeVisible();
});

test('acceptance check 4: drop-frame goes from 00:00:59;29 to 00:01:00;02', async ({app, page}) => {
  const midnightMs = Date.parse('2027-01-07T00:00:00Z');
  await page.clock.install({time: midnightMs});
  await app.launchWithProject({frameRate: '29.97DF'});
  await page.clock.pauseAt(midnightMs + 59_900);
  const texts = new Set();
  for (let displayFrame = 0; displayFrame < 16; displayFrame++) {
    await page.clock.runFor(16);
    texts.add(await app.getTimecode().inputValue());
  }
  expect([...texts].join(' ')).toContain('00:00:59;28 00:00:59;29 00:01:00;02 00:01:00;03');
});

test('the digits advance without a React commit', async ({app, page}) => {
  await page.addInitScript(() => {
    window.commitCount = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => window.commitCount++,
    };
  });
  await page.clock.install({time: '2027-01-07T10:00:00Z'});
  await app.launchWithProject();
  await page.clock.pauseAt('2027-01-07T10:01:10Z');
  await page.clock.runFor(1000);
  const commitCount = await page.evaluate(() => window.commitCount);
  await page.clock.runFor(10_500);
  await expect(app.getTimecode()).toHaveValue(/^10:01:21:/);
  expect(commitCount).toBeGreaterThan(0);
  expect(await page.evaluate(() => window.commitCount)).toBe(commitCount);
});

test('a new scene starts at take 1, and a slated scene continues', async ({app}) => {
  await app.launchWithProject();
  await app.setScene('12a');
  await app.tapButton('Increase Take');
  await app.slateClaps();
  await app.setScene('13');
  await expect(app.getButton('Take 1, change')).toBeVisible();
  await app.tapButton('Scene 13, change');
  await app.closeSheetWith('12A');
  await expect(app.getButton('Take 3, change')).toBeVisible();
});

test('a change of phone time is offered, not followed', async ({app}) => {
  await app.launchWithProject();
  await app.runDevAction('stepPhoneTime', 3_600_000);
  await expect(app.getText(/^The phone’s time changed/)).toBeVisible();
  await app.tapButton('Phone clock');
  await expect(app.getSheet()).toContainText('−01:00:00:00');
  await app.closeSheetWith('Use phone clock');
  await expect(app.getText(/^The phone’s time changed/)).toBeHidden();
  await app.tapButton('Phone clock');
  await expect(app.getSheet()).toContainText('+00:00:00:00');
});
