import {
  adminAuth,
  adminFirestore,
  ageCodes,
  callFunction,
  clearBackend,
  dumpFirestore,
  generateEmail,
  obtainCode,
  signInUser,
} from './backend';

let email: string;
let code: string;

function verifyCode(submittedCode: unknown, submittedEmail = email) {
  return callFunction('verifyCode', {
    email: submittedEmail,
    code: submittedCode,
  });
}

function submitWrongCode() {
  return verifyCode(code === '000000' ? '000001' : '000000');
}

async function useUpAttempts(attemptCount: number) {
  for (let index = 0; index < attemptCount; index++) {
    await submitWrongCode();
  }
}

beforeEach(async () => {
  await clearBackend();
  email = generateEmail();
  code = await obtainCode(email);
});

describe('verifyCode', () => {
  it('creates a verified user for a correct code', async () => {
    await verifyCode(code);

    expect((await adminAuth.getUserByEmail(email)).emailVerified).toBe(true);
  });

  it('accepts an address with capitals and a code with a space', async () => {
    const {result} = await verifyCode(
      `${code.slice(0, 3)} ${code.slice(3)}`,
      ` ${email.toUpperCase()} `,
    );

    expect(result).toEqual({token: expect.any(String)});
  });

  it('signs a returning user in to the same account', async () => {
    const firstSession = await signInUser();

    const secondSession = await signInUser(firstSession.email);

    expect(secondSession.id).toBe(firstSession.id);
  });

  it('does not adopt an account that was registered without proof of the address', async () => {
    const unverifiedUser = await adminAuth.createUser({
      email,
      password: 'test-password',
    });

    await verifyCode(code);

    const user = await adminAuth.getUserByEmail(email);
    expect(user.uid).not.toBe(unverifiedUser.uid);
  });

  it('reports the remaining attempts for a wrong code', async () => {
    const {details} = await submitWrongCode();

    expect(details).toEqual({reason: 'wrongCode', remainingAttempts: 4});
  });

  it('creates no user for a wrong code', async () => {
    await submitWrongCode();

    expect((await adminAuth.listUsers()).users).toEqual([]);
  });

  it('accepts the correct code on the fifth attempt', async () => {
    await useUpAttempts(4);

    const {result} = await verifyCode(code);

    expect(result).toEqual({token: expect.any(String)});
  });

  it('refuses the correct code after five wrong ones', async () => {
    await useUpAttempts(5);

    const {details} = await verifyCode(code);

    expect(details).toEqual({reason: 'tooManyAttempts'});
  });

  it('counts exactly five of 20 parallel wrong codes', async () => {
    const responses = await Promise.all(
      Array.from({length: 20}, submitWrongCode),
    );

    const remainingCounts = responses
      .filter(({details}) => details.reason === 'wrongCode')
      .map(({details}) => details.remainingAttempts);
    const {docs} = await adminFirestore.collection('signInCodes').get();
    expect(remainingCounts.sort()).toEqual([1, 2, 3, 4]);
    expect(docs.map(snapshot => snapshot.get('attemptCount'))).toEqual([5]);
  });

  it('gives one token for two parallel correct codes', async () => {
    const responses = await Promise.all([verifyCode(code), verifyCode(code)]);

    expect(responses.filter(({result}) => result?.token)).toHaveLength(1);
  });

  it('accepts a code that is nine minutes old', async () => {
    await ageCodes(9 * 60);

    const {result} = await verifyCode(code);

    expect(result).toEqual({token: expect.any(String)});
  });

  it('refuses a code that is ten minutes old', async () => {
    await ageCodes(10 * 60);

    const {details} = await verifyCode(code);

    expect(details).toEqual({reason: 'expiredCode'});
  });

  it('accepts a new code after the attempts were used up', async () => {
    await useUpAttempts(5);
    await ageCodes(60);

    const {result} = await verifyCode(await obtainCode(email));

    expect(result).toEqual({token: expect.any(String)});
  });

  it('refuses the code of another address', async () => {
    const {details} = await verifyCode(code, generateEmail());

    expect(details).toEqual({reason: 'expiredCode'});
  });

  it.each([
    ['no code', undefined],
    ['a number', 123456],
    ['five digits', '12345'],
    ['a list of codes', ['123456', '654321']],
    ['an oversized code', '123456'.padEnd(100_000)],
  ])('refuses %s and counts no attempt', async (_description, input) => {
    const storedBefore = await dumpFirestore();

    const {details} = await verifyCode(input);

    expect(details).toEqual({reason: 'invalidInput'});
    expect(await dumpFirestore()).toEqual(storedBefore);
  });
});
