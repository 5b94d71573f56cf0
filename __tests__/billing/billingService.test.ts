import fc from 'fast-check';
import {createFakeBilling} from '../../dev/billing.fake';
import {createFakeClocks} from '../../dev/fakes/clocks';
import {createMemoryKeyValueStore} from '../../dev/fakes/keyValueStore';
import {createFakeLifecycle} from '../../dev/fakes/lifecycle';
import {createFullDiskInterceptor, interceptMutations} from '../../dev/fakes/writeFaults';
import type {StoreStatus} from '../../platform/billing';
import {createBillingService} from '../../services/billing';
import {createRecordStore} from '../../services/storage';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../services/timecode';

const START_TIME = '2027-01-07T09:00:00.000Z';

async function createDevice(initialState?: Parameters<typeof createFakeBilling>[1]) {
  const clocks = createFakeClocks(START_TIME, Date.now);
  const disk = {isFull: false};
  const keyValueStore = interceptMutations(
    createMemoryKeyValueStore(),
    createFullDiskInterceptor(() => disk.isFull),
  );

  async function launchApp(fakeState: typeof initialState) {
    jest.clearAllTimers();
    const billing = createFakeBilling(clocks, fakeState);
    const lifecycle = createFakeLifecycle();
    const records = createRecordStore(keyValueStore);
    const service = await createBillingService({billing, clocks, lifecycle, records});
    await jest.advanceTimersByTimeAsync(0);
    return {billing, lifecycle, service, getState: service.store.getState};
  }

  const device = {
    clocks,
    disk,
    ...(await launchApp(initialState)),
    async restartApp() {
      Object.assign(device, await launchApp(device.billing.store.getState()));
    },
    async suspendApp(durationMs: number) {
      device.lifecycle.setForeground(false);
      clocks.advanceTime(durationMs);
      device.lifecycle.setForeground(true);
      await jest.advanceTimersByTimeAsync(0);
    },
  };
  return device;
}

async function createOfflineProDevice(outcome: 'offline' | 'cached' = 'offline') {
  const device = await createDevice({isSubscribed: true});
  device.billing.setOutcome(outcome);
  return device;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('purchasePro', () => {
  test.each([
    ['success', 'unlocked', 'active'],
    ['cancel', 'cancelled', 'free'],
    ['offline', 'unavailable', 'free'],
    ['cached', 'unavailable', 'free'],
    ['failed', 'failed', 'free'],
    ['pending', 'pending', 'free'],
    ['expired', 'inactive', 'expired'],
  ] as const)('with store outcome %s resolves to %s', async (outcome, expectedOutcome, status) => {
    const device = await createDevice({outcome});
    expect(await device.service.purchasePro()).toBe(expectedOutcome);
    expect(device.getState()).toMatchObject({status, isPro: status === 'active'});
  });

  test('times out at 15 s, and unlocks when the purchase completes later', async () => {
    const device = await createDevice({outcome: 'slow'});
    const onOutcome = jest.fn();
    void device.service.purchasePro().then(onOutcome);
    await jest.advanceTimersByTimeAsync(14_999);
    expect(onOutcome).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onOutcome).toHaveBeenCalledWith('timeout');
    expect(device.getState().isPro).toBe(false);
    await jest.advanceTimersByTimeAsync(5000);
    expect(device.getState().isPro).toBe(true);
  });

  test('unlocks a pending purchase once it is approved', async () => {
    const device = await createDevice({outcome: 'pending'});
    await device.service.purchasePro();
    expect(device.getState()).toMatchObject({isPro: false, isPending: true});
    device.billing.setSubscribed(true);
    expect(device.getState()).toMatchObject({isPro: true, isPending: false});
  });

  test('is not reverted by a status request that started before it', async () => {
    const device = await createDevice();
    let resolveStatus!: (status: StoreStatus) => void;
    jest
      .spyOn(device.billing, 'getStatus')
      .mockReturnValueOnce(new Promise(resolve => (resolveStatus = resolve)));
    await device.suspendApp(0);
    await device.service.purchasePro();
    resolveStatus({isPro: false, isPending: false, isOnline: true});
    await jest.advanceTimersByTimeAsync(0);
    expect(device.getState().isPro).toBe(true);
  });

  test('unlocks on a full disk, and is stored once there is space', async () => {
    const device = await createDevice();
    device.disk.isFull = true;
    expect(await device.service.purchasePro()).toBe('unlocked');
    device.billing.setOutcome('offline');
    await jest.advanceTimersByTimeAsync(0);
    device.disk.isFull = false;
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    await device.restartApp();
    expect(device.getState().isPro).toBe(true);
  });
});

describe('restorePurchases', () => {
  test('resolves to inactive for an account without a subscription', async () => {
    const device = await createDevice();
    expect(await device.service.restorePurchases()).toBe('inactive');
  });

  test('unlocks a subscription that status requests did not report', async () => {
    const device = await createDevice();
    jest
      .spyOn(device.billing, 'restore')
      .mockResolvedValue({isPro: true, isPending: false, isOnline: true});
    expect(await device.service.restorePurchases()).toBe('unlocked');
    expect(device.getState().isPro).toBe(true);
  });

  test("does not unlock from the store's offline cache", async () => {
    const device = await createDevice({isSubscribed: true, outcome: 'cached'});
    expect(await device.service.restorePurchases()).toBe('unavailable');
    expect(device.getState().isPro).toBe(false);
  });
});

describe('the entitlement cache', () => {
  test.each(['offline', 'cached'] as const)(
    'lasts exactly 7 days with store outcome %s, and warns from the fifth',
    async outcome => {
      const device = await createOfflineProDevice(outcome);
      const remainingDays = [];
      for (let dayCount = 1; dayCount <= 7; dayCount++) {
        await device.suspendApp(DAY_MS);
        expect(device.getState().isPro).toBe(true);
        remainingDays.push(device.getState().remainingOfflineDays);
      }
      expect(remainingDays).toEqual([null, null, null, 3, 2, 1, 1]);
      await device.suspendApp(1);
      expect(device.getState()).toMatchObject({
        isPro: false,
        status: 'unconfirmed',
        entitlement: {lastCheckedAt: START_TIME},
      });
    },
  );

  test('lapses while the app stays in the foreground', async () => {
    const device = await createOfflineProDevice();
    await device.suspendApp(7 * DAY_MS - 1000);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(device.getState().status).toBe('unconfirmed');
  });

  test("stands when the store's offline cache has not seen a renewal", async () => {
    const device = await createOfflineProDevice('cached');
    device.billing.setSubscribed(false);
    await device.suspendApp(DAY_MS);
    expect(device.getState().isPro).toBe(true);
  });

  test('ends on an expiry event, and keeps the expired status after a restart', async () => {
    const device = await createDevice({isSubscribed: true});
    device.billing.setSubscribed(false);
    expect(device.getState()).toMatchObject({isPro: false, status: 'expired'});
    await device.restartApp();
    expect(device.getState().status).toBe('expired');
  });

  test('detects an expiry without an event within an hour', async () => {
    const device = await createDevice({isSubscribed: true});
    jest
      .spyOn(device.billing, 'getStatus')
      .mockResolvedValue({isPro: false, isPending: false, isOnline: true});
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(device.getState().status).toBe('expired');
  });

  test('is renewed by loadProduct once the device is online again', async () => {
    const device = await createOfflineProDevice();
    await device.suspendApp(8 * DAY_MS);
    jest
      .spyOn(device.billing, 'getStatus')
      .mockResolvedValue({isPro: true, isPending: false, isOnline: true});
    await device.service.loadProduct();
    expect(device.getState().isPro).toBe(true);
  });

  test('counts the downtime of a reboot', async () => {
    const device = await createOfflineProDevice();
    device.clocks.rebootDevice(5 * DAY_MS);
    await device.restartApp();
    expect(device.getState()).toMatchObject({isPro: true, remainingOfflineDays: 2});
  });
});

describe('a wall clock step', () => {
  test('backwards does not revive a lapsed cache', async () => {
    const device = await createOfflineProDevice();
    await device.suspendApp(8 * DAY_MS);
    device.clocks.stepUtc(-8 * DAY_MS);
    await device.restartApp();
    expect(device.getState().isPro).toBe(false);
    device.clocks.rebootDevice(MINUTE_MS);
    await device.restartApp();
    expect(device.getState().isPro).toBe(false);
  });

  test('backwards across a reboot locks Pro until the clock is corrected', async () => {
    const device = await createOfflineProDevice();
    device.clocks.rebootDevice(DAY_MS);
    device.clocks.stepUtc(-365 * DAY_MS);
    await device.restartApp();
    expect(device.getState().status).toBe('unconfirmed');
    device.clocks.stepUtc(365 * DAY_MS);
    await device.suspendApp(0);
    expect(device.getState()).toMatchObject({
      isPro: true,
      entitlement: {checkpoint: {ageMs: DAY_MS}},
    });
  });

  test('backwards and its correction leave the age unchanged', async () => {
    const device = await createOfflineProDevice();
    for (const stepMs of [-30 * DAY_MS, 30 * DAY_MS]) {
      device.clocks.stepUtc(stepMs);
      await device.suspendApp(HOUR_MS);
    }
    expect(device.getState().entitlement?.checkpoint.ageMs).toBe(2 * HOUR_MS);
  });

  test.each(['before', 'after'])(
    'forwards is recovered by an online check %s its correction, for 7 days',
    async order => {
      const device = await createOfflineProDevice();
      device.clocks.stepUtc(365 * DAY_MS);
      await device.restartApp();
      expect(device.getState().isPro).toBe(false);
      device.clocks.stepUtc(order === 'after' ? -365 * DAY_MS : 0);
      device.billing.setOutcome('success');
      device.billing.setOutcome('offline');
      device.clocks.stepUtc(order === 'before' ? -365 * DAY_MS : 0);
      await device.suspendApp(7 * DAY_MS);
      expect(device.getState().isPro).toBe(true);
      await device.suspendApp(1);
      expect(device.getState().isPro).toBe(false);
    },
  );

  test('never extends Pro, in any sequence with restarts and reboots without downtime', async () => {
    const stepArbitrary = fc.record({
      durationMs: fc.integer({min: HOUR_MS, max: 3 * DAY_MS}),
      utcStepMs: fc.integer({min: -10 * DAY_MS, max: DAY_MS}),
      interruption: fc.constantFrom('suspend', 'restart', 'reboot'),
    });
    await fc.assert(
      fc.asyncProperty(fc.infiniteStream(stepArbitrary), async steps => {
        const device = await createOfflineProDevice('cached');
        for (let elapsedMs = 0; elapsedMs <= 7 * DAY_MS;) {
          const {durationMs, utcStepMs, interruption} = steps.next().value;
          if (interruption === 'reboot') {
            device.clocks.rebootDevice(0);
          }
          device.clocks.advanceTime(durationMs);
          device.clocks.stepUtc(utcStepMs);
          await (interruption === 'suspend' ? device.suspendApp(0) : device.restartApp());
          elapsedMs += durationMs;
        }
        expect(device.getState().isPro).toBe(false);
      }),
      {seed: 3, numRuns: 100},
    );
  });
});
