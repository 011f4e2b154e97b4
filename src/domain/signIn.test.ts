import {extractDigits, parseEmail, updateCode} from './signIn';

describe('parseEmail', () => {
  it('trims and lower-cases the address', () => {
    expect(parseEmail(' Sam@Example.COM ')).toBe('sam@example.com');
  });

  it.each([
    'sam+bed@example.co.uk',
    "o'neil.s@a-b.example",
    'a@xn--p1ai.xn--p1ai',
  ])('accepts %s', email => {
    expect(parseEmail(email)).toBe(email);
  });

  it.each([
    '',
    'sam',
    'sam@example',
    'sam@example..com',
    'sam @example.com',
    'sam@example.com, kim@example.com',
    'Sam <sam@example.com>',
    'sam@example.com\nBcc: kim@example.com',
  ])('rejects %j', input => {
    expect(parseEmail(input)).toBeNull();
  });

  it('rejects an address of 255 characters', () => {
    expect(parseEmail('@example.com'.padStart(255, 'a'))).toBeNull();
  });
});

describe('extractDigits', () => {
  it.each(['123 456', '123-456', ' 123456\n'])('reads %j as 123456', input => {
    expect(extractDigits(input)).toBe('123456');
  });
});

describe('updateCode', () => {
  it('appends a typed digit', () => {
    expect(updateCode('12', '123')).toBe('123');
  });

  it('ignores a seventh digit', () => {
    expect(updateCode('123456', '1234567')).toBe('123456');
  });

  it('replaces typed digits with a pasted code', () => {
    expect(updateCode('98', '98123 456')).toBe('123456');
  });
});
