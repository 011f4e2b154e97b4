import {
  adminAuth,
  ageCodes,
  callFunction,
  clearBackend,
  dumpFirestore,
  fetchMail,
  generateEmail,
  obtainCode,
  signInUser,
} from './backend';

function requestCode(email: unknown, clientIp = '203.0.113.1') {
  return callFunction('requestCode', {email}, {'X-Forwarded-For': clientIp});
}

beforeEach(clearBackend);

describe('requestCode', () => {
  it('mails the same code in the subject, text and HTML', async () => {
    const email = generateEmail();

    const code = await obtainCode(email);

    expect(await fetchMail(email)).toMatchObject([
      {
        subject: `${code} is your Bedward sign-in code`,
        html: expect.stringContaining(`>${code}<`),
      },
    ]);
  });

  it('mails an address with spaces and capitals at its clean form', async () => {
    const email = generateEmail();

    await requestCode(` ${email.toUpperCase()} `);

    expect(await fetchMail(email)).toHaveLength(1);
  });

  it('stores neither the code, the address nor the IP address', async () => {
    const email = generateEmail();
    await requestCode(email, '203.0.113.1');
    const [{subject}] = await fetchMail(email);

    const stored = JSON.stringify(await dumpFirestore());

    expect(stored).toContain('signInCodes/');
    // Word boundaries exclude a chance match inside a hash or a timestamp.
    expect(stored).not.toMatch(new RegExp(`\\b${subject.slice(0, 6)}\\b`));
    expect(stored).not.toContain(email);
    expect(stored).not.toContain('203.0.113.1');
  });

  it('creates no user', async () => {
    await requestCode(generateEmail());

    expect((await adminAuth.listUsers()).users).toEqual([]);
  });

  it('answers alike for a known and an unknown address', async () => {
    const user = await signInUser();

    const knownResponse = await requestCode(user.email);
    const unknownResponse = await requestCode(generateEmail());

    expect(knownResponse).toEqual({result: null});
    expect(unknownResponse).toEqual({result: null});
  });

  it('refuses a second request within the cooldown', async () => {
    const email = generateEmail();
    await requestCode(email);

    const {details} = await requestCode(email);

    expect(details).toEqual({
      reason: 'cooldown',
      retryAfterSeconds: expect.any(Number),
    });
  });

  it('sends one mail for two parallel requests', async () => {
    const email = generateEmail();

    await Promise.all([requestCode(email), requestCode(email)]);

    expect(await fetchMail(email)).toHaveLength(1);
  });

  it('refuses the sixth request for an address within an hour, from any IP address', async () => {
    const email = generateEmail();
    for (let index = 0; index < 5; index++) {
      await requestCode(email, `203.0.113.${index}`);
      await ageCodes(60);
    }

    const {details} = await requestCode(email, '203.0.113.99');

    expect(details.reason).toBe('rateLimited');
    expect(await fetchMail(email)).toHaveLength(5);
  });

  it('limits one IP address to 20 requests an hour without affecting another', async () => {
    for (let index = 0; index < 20; index++) {
      await requestCode(generateEmail(), '203.0.113.1');
    }

    const sameIpResponse = await requestCode(generateEmail(), '203.0.113.1');
    const otherIpResponse = await requestCode(generateEmail(), '203.0.113.2');

    expect(sameIpResponse.details.reason).toBe('rateLimited');
    expect(otherIpResponse.details).toBeUndefined();
  });

  it('releases the cooldown when the SMTP server refuses the mail', async () => {
    await requestCode('sam@refused.test');

    const {details} = await requestCode('sam@refused.test');

    expect(details).toEqual({reason: 'mailFailed'});
  });

  it.each([
    ['no data', null],
    ['no address', {}],
    ['a number', {email: 7}],
    ['two addresses', {email: 'sam@example.com,kim@example.com'}],
    ['a line break', {email: 'sam@example.com\r\nBcc: kim@example.com'}],
    ['an oversized address', {email: `${'a'.repeat(100_000)}@example.com`}],
    ['an unknown field', {email: 'sam@example.com', code: '123456'}],
  ])('refuses %s and stores nothing', async (_description, data) => {
    const {details} = await callFunction('requestCode', data);

    expect(details).toEqual({reason: 'invalidInput'});
    expect(await dumpFirestore()).toEqual({});
  });
});
