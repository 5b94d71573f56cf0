import {createShootModel, FAULT_KINDS} from './shootModel';

const ACTION_COUNT = Number(process.env.CLAPMARK_ACTION_COUNT ?? 3000);
const ACTIONS_PER_SEED = 100;

test.each(FAULT_KINDS)(
  '%s at each write of each action loses nothing that was confirmed',
  async faultKind => {
    let faultCount = 0;
    for (const name of (await createShootModel(1)).actionNames) {
      for (let mutationIndex = 0, hasFired = true; hasFired; mutationIndex++) {
        const model = await createShootModel(1);
        for (const setupName of [
          'createProject',
          'logClap',
          'recordVoice',
          'recordVoice',
          'deleteEntry',
        ]) {
          await model.runAction(setupName);
        }
        hasFired = await model.runAction(name, faultKind, mutationIndex);
        faultCount += Number(hasFired);
        await model.runAction('logClap');
        await model.verifyAfterRestart();
        jest.clearAllTimers();
      }
    }
    expect(faultCount).toBeGreaterThan(20);
  },
);

test.each(Array.from({length: ACTION_COUNT / ACTIONS_PER_SEED}, (_, index) => index + 1))(
  'random actions with kills and write failures keep every confirmed entry, seed %d',
  async seed => {
    expect.hasAssertions();
    const {random, actionNames, runAction, verifyAfterRestart} = await createShootModel(seed);
    const entryActionNames = actionNames.filter(name => !/Project|Backup/.test(name));
    for (let actionIndex = 0; actionIndex < ACTIONS_PER_SEED; actionIndex++) {
      const name = random.pickItem(random.getUniform() < 0.3 ? actionNames : entryActionNames);
      const faultKind = random.getUniform() < 0.4 ? random.pickItem(FAULT_KINDS) : undefined;
      await runAction(name, faultKind, Math.floor(20 * random.getUniform() ** 4));
    }
    await verifyAfterRestart();
  },
);
