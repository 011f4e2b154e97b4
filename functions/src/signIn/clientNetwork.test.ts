import {getClientNetwork} from './clientNetwork';

describe('getClientNetwork', () => {
  it('ignores the entries that the client sent', () => {
    expect(getClientNetwork('192.0.2.1, 203.0.113.7')).toBe('203.0.113.7');
  });

  it.each([
    ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2'],
    ['2001:db8:1:2::6', '2001:db8:1:2'],
    ['2001:db8::4:5:6', '2001:db8:0:0'],
    ['2001:db8::2:3:4:5:6', '2001:db8:0:2'],
  ])('reduces %s to its /64', (address, expectedPrefix) => {
    expect(getClientNetwork(address)).toBe(expectedPrefix);
  });
});
