import {createNativeBilling} from '../../platform/native/billing';
import NativeBilling from '../../platform/native/specs/NativeBilling';

jest.mock('../../platform/native/specs/NativeBilling', () => ({
  getProduct: jest.fn(),
  getStatus: jest.fn(),
  purchase: jest.fn(),
  onStatusChange: jest.fn(),
}));

const nativeModule = jest.mocked(NativeBilling);
const billing = createNativeBilling();
const ACTIVE_STATUS = {isPro: true, isPending: false, isOnline: true};

test.each([
  ['P7D', 7, 'day'],
  ['P1W', 1, 'week'],
  ['P6M', 6, 'month'],
  ['P1Y', 1, 'year'],
])('getProduct parses billingPeriod %s', async (billingPeriod, periodCount, periodUnit) => {
  nativeModule.getProduct.mockResolvedValue({displayPrice: '4,99 €', billingPeriod});
  expect(await billing.getProduct('pro')).toEqual({
    displayPrice: '4,99 €',
    periodCount,
    periodUnit,
  });
});

test('getProduct rejects a billingPeriod that it cannot display', async () => {
  nativeModule.getProduct.mockResolvedValue({displayPrice: '$1', billingPeriod: 'P4W2D'});
  await expect(billing.getProduct('pro')).rejects.toMatchObject({code: 'failed'});
});

test('getStatus converts expiresAtMs, and accepts its absence', async () => {
  nativeModule.getStatus
    .mockResolvedValueOnce({...ACTIVE_STATUS, expiresAtMs: Date.UTC(2027, 1, 7) + 0.25})
    .mockResolvedValueOnce(ACTIVE_STATUS);
  expect(await billing.getStatus()).toEqual({
    ...ACTIVE_STATUS,
    expiresAt: '2027-02-07T00:00:00.000Z',
  });
  expect(await billing.getStatus()).toEqual(ACTIVE_STATUS);
});

test.each([
  ['cancelled', 'cancelled'],
  ['unavailable', 'unavailable'],
  ['EUNSPECIFIED', 'failed'],
])('purchase maps rejection code %s to %s', async (code, expectedCode) => {
  nativeModule.purchase.mockRejectedValue(Object.assign(new Error('detail'), {code}));
  await expect(billing.purchase('pro')).rejects.toMatchObject({
    code: expectedCode,
    message: 'detail',
  });
});

test('onChange forwards events until it is unsubscribed', () => {
  const remove = jest.fn();
  (nativeModule.onStatusChange as jest.Mock).mockReturnValue({remove});
  const listener = jest.fn();
  const unsubscribe = billing.onChange(listener);
  nativeModule.onStatusChange.mock.calls[0][0](ACTIVE_STATUS);
  expect(listener).toHaveBeenCalledWith(ACTIVE_STATUS);
  unsubscribe();
  expect(remove).toHaveBeenCalled();
});
