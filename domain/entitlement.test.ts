import {
  entitlementSchema,
  FREE_ENTITLEMENT,
  getPremiumStatus,
  type Entitlement,
} from './entitlement';

const MONTHLY_ENTITLEMENT: Entitlement = {
  premium: true,
  plan: 'monthly',
  lastVerified: new Date('2027-03-10T09:00').toISOString(),
};

describe('getPremiumStatus', () => {
  it('is free without premium, however old the verification is', () => {
    expect(getPremiumStatus(FREE_ENTITLEMENT, new Date('2027-03-10T09:00'))).toBe('free');
  });

  it.each([
    ['premium', 'on the day of verification', '2027-03-10T09:00'],
    ['premium', 'at the end of day 7', '2027-03-17T23:59'],
    ['unverified', 'at the start of day 8', '2027-03-18T00:00'],
    ['premium', 'with the clock moved back 7 days', '2027-03-03T09:00'],
    ['unverified', 'with the clock moved back 8 days', '2027-03-02T09:00'],
  ])('is %s %s', (expectedStatus, _description, now) => {
    expect(getPremiumStatus(MONTHLY_ENTITLEMENT, new Date(now))).toBe(expectedStatus);
  });

  it('keeps premium past expiresAt during the grace period', () => {
    const expiresAt = new Date('2027-03-11T09:00').toISOString();
    const entitlement = { ...MONTHLY_ENTITLEMENT, expiresAt };

    expect(getPremiumStatus(entitlement, new Date('2027-03-13T09:00'))).toBe('premium');
  });

  it('applies the grace period to the lifetime plan', () => {
    const entitlement: Entitlement = { ...MONTHLY_ENTITLEMENT, plan: 'lifetime' };

    expect(getPremiumStatus(entitlement, new Date('2027-03-18T09:00'))).toBe('unverified');
  });
});

describe('entitlementSchema', () => {
  it.each([FREE_ENTITLEMENT, MONTHLY_ENTITLEMENT])('accepts plan $plan', (entitlement) => {
    expect(entitlementSchema.parse(entitlement)).toEqual(entitlement);
  });

  it.each([{ plan: 'weekly' }, { lastVerified: 'yesterday' }, { expiresAt: 0 }])(
    'rejects %j',
    (invalidFields) => {
      const result = entitlementSchema.safeParse({ ...MONTHLY_ENTITLEMENT, ...invalidFields });

      expect(result.success).toBe(false);
    },
  );
});
