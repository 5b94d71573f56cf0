import AxeBuilder from '@axe-core/playwright';
import {findLayoutProblems} from './support/layoutProblems';
import {tourScreens} from './support/screenTour';
import {expect, test} from './support/test';

test.describe.configure({timeout: 400_000});

async function findAxeViolations(page) {
  const {violations} = await new AxeBuilder({page}).setLegacyMode().analyze();
  return violations.flatMap(({id, nodes}) =>
    nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
  );
}

for (const {name, hasAxeCheck, ...options} of [
  {name: 'light', hasAxeCheck: true, colorScheme: 'light'},
  {name: 'dark', hasAxeCheck: true, colorScheme: 'dark', contextOptions: {reducedMotion: 'reduce'}},
  {name: 'small-german', locale: 'de-DE', viewport: {width: 320, height: 568}},
  {name: 'tablet-french', locale: 'fr-FR', viewport: {width: 820, height: 1180}},
  {name: 'landscape', viewport: {width: 844, height: 390}},
]) {
  test.describe(name, () => {
    test.use(options);

    test('every screen is accessible and unclipped', async ({app, page, locale}) => {
      await tourScreens(app, locale, async screenName => {
        const violations = hasAxeCheck ? await findAxeViolations(page) : [];
        expect
          .soft([...violations, ...(await page.evaluate(findLayoutProblems))], screenName)
          .toEqual([]);
        await page.screenshot({path: `.cache/screens/${name}/${screenName}.png`});
      });
    });
  });
}
