import {buildEntitlement} from '../../test/builders';
import {isPremiumAt} from './entitlement';

const expiresAt = '2027-01-10T00:00:00.000Z';

it.each([
  ['2027-01-16T23:59:59.000Z', true],
  ['2027-01-17T00:00:00.000Z', false],
])('trusts the cache for 7 days past expiresAt: %s is %s', (now, expected) => {
  expect(isPremiumAt(buildEntitlement({expiresAt}), now)).toBe(expected);
});

it('ends premium when the server confirms the expiry', () => {
  const lastVerifiedAt = '2027-01-11T00:00:00.000Z';
  const entitlement = buildEntitlement({expiresAt, lastVerifiedAt});

  expect(isPremiumAt(entitlement, lastVerifiedAt)).toBe(false);
});
