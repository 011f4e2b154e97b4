import {fireEvent, screen} from '@testing-library/react-native';
import {getStoredState} from '../createTestPhone';
import {FAKE_SIGN_IN_CODE} from '../fakes/createFakeAccount';
import {renderApp, type TestApp} from '../renderApp';

const EMAIL = 'sam@example.com';
const WRONG_CODE = '000000';
const UNREACHABLE_MESSAGE = "Can't reach sign-in, try again";

async function openSignIn() {
  const app = await renderApp();
  await app.press('Settings');
  await app.press(/^Sign in/);
  return app;
}

async function submitEmail(app: TestApp, input = EMAIL) {
  fireEvent.changeText(screen.getByLabelText('E-mail address'), input);
  await app.press('Send code');
}

async function openCodeStep() {
  const app = await openSignIn();
  await submitEmail(app);
  return app;
}

async function enterCode(app: TestApp, input: string) {
  fireEvent.changeText(screen.getByLabelText('Six-digit code'), input);
  await app.run(() => {});
}

/** The fake clock outruns React in a long jump, so the last tick is a step of its own. */
async function advanceCountdown(app: TestApp, seconds: number) {
  await app.advanceBy((seconds - 1) * 1000);
  await app.advanceBy(1000);
}

function getStoredUser(app: TestApp) {
  return getStoredState(app.phone).account.user;
}

describe('a signed-out launch', () => {
  it('makes no request, also after a return to the foreground', async () => {
    const app = await renderApp();

    await app.moveToBackground();
    await app.moveToForeground();

    expect(app.phone.account.requests).toEqual([]);
  });
});

describe('the address step', () => {
  it('asks for one address and sends nothing when the input is not one', async () => {
    const app = await openSignIn();

    await submitEmail(app, 'sam');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Enter one address/);
    expect(app.phone.account.requests).toEqual([]);
  });

  it('says that sign-in cannot be reached while offline', async () => {
    const app = await openSignIn();
    app.phone.account.setNetwork('offline');

    await submitEmail(app);

    expect(screen.getByRole('alert')).toHaveTextContent(UNREACHABLE_MESSAGE);
  });

  it('gives up on a server that does not answer after 15 seconds', async () => {
    const app = await openSignIn();
    app.phone.account.setNetwork('hang');
    await submitEmail(app);

    await app.advanceBy(15_000);

    expect(screen.getByRole('alert')).toHaveTextContent(UNREACHABLE_MESSAGE);
  });

  it.each([
    [{reason: 'rateLimited', retryAfterSeconds: 1250}, /in 21 minutes/],
    [{reason: 'rateLimited', retryAfterSeconds: 50_000}, /in 14 hours/],
    [{reason: 'mailFailed'}, /couldn't send the e-mail/],
    [{reason: 'notConfigured'}, /isn't available in this version/],
  ])('explains the failure %j', async (failure, expectedMessage) => {
    const app = await openSignIn();
    jest
      .spyOn(app.phone.account, 'requestCode')
      .mockResolvedValue({ok: false, ...failure});

    await submitEmail(app);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('continues with the earlier code when the address is submitted again at once', async () => {
    const app = await openCodeStep();
    await app.advanceBy(20_000);
    await app.press('Use another address');

    await app.press('Send code');

    expect(screen.getByText('New code available in 40 s')).toBeOnTheScreen();
  });
});

describe('the code step', () => {
  it('returns to where the user started', async () => {
    const app = await openCodeStep();

    await enterCode(app, FAKE_SIGN_IN_CODE);

    expect(screen.getByRole('button', {name: /^Sign out/})).toBeOnTheScreen();
  });

  it('accepts an address with spaces and capitals and a code pasted with a space', async () => {
    const app = await openSignIn();
    await submitEmail(app, ' Sam@Example.COM ');

    await enterCode(app, FAKE_SIGN_IN_CODE.replace(/^\d{3}/, '$& '));

    expect(getStoredUser(app)).toMatchObject({email: EMAIL});
  });

  it('tells how many tries are left after a wrong code', async () => {
    const app = await openCodeStep();

    await enterCode(app, WRONG_CODE);

    expect(screen.getByRole('alert')).toHaveTextContent(/4 tries left/);
  });

  it('asks for a new code after five wrong ones', async () => {
    const app = await openCodeStep();

    for (let attempt = 0; attempt < 5; attempt++) {
      await enterCode(app, WRONG_CODE);
    }

    expect(screen.getByRole('alert')).toHaveTextContent(/^Too many tries/);
  });

  it('says that a code has expired after ten minutes', async () => {
    const app = await openCodeStep();
    await app.moveToBackground();
    await app.advanceBy(10 * 60_000);
    await app.moveToForeground();

    await enterCode(app, FAKE_SIGN_IN_CODE);

    expect(screen.getByRole('alert')).toHaveTextContent(/has expired/);
  });

  it('offers no new code during the countdown', async () => {
    const app = await openCodeStep();

    await advanceCountdown(app, 59);

    expect(screen.getByText('New code available in 1 s')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Send a new code'})).toBeNull();
  });

  it('sends a new code after the countdown', async () => {
    const app = await openCodeStep();
    await advanceCountdown(app, 60);

    await app.press('Send a new code');

    expect(screen.getByText(/^We sent a new code/)).toBeOnTheScreen();
  });

  it('stays signed out when the network drops', async () => {
    const app = await openCodeStep();
    app.phone.account.setNetwork('offline');

    await enterCode(app, FAKE_SIGN_IN_CODE);

    expect(screen.getByRole('alert')).toHaveTextContent(UNREACHABLE_MESSAGE);
    expect(getStoredUser(app)).toBeNull();
  });

  it('keeps the code for another try when the network drops', async () => {
    const app = await openCodeStep();
    app.phone.account.setNetwork('offline');
    await enterCode(app, FAKE_SIGN_IN_CODE);
    app.phone.account.setNetwork('online');

    await app.press('Sign in');

    expect(getStoredUser(app)).toMatchObject({email: EMAIL});
  });
});
