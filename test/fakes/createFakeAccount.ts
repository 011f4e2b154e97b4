import {
  FREE_ENTITLEMENT,
  type AccountResult,
  type ServerEntitlement,
} from '../../src/domain/account';
import {
  CODE_LIFETIME_MINUTES,
  MAX_CODE_ATTEMPTS,
  RESEND_COOLDOWN_SECONDS,
} from '../../src/domain/signIn';
import type {AccountUser} from '../../src/domain/types';
import type {Account, Clock} from '../../src/services/types';
import {readReceipt} from './testReceipts';

/** The code that the fake "mails" for every request. */
export const FAKE_SIGN_IN_CODE = '482916';

type RequestName = Exclude<keyof Account, 'signOut'>;

/** In `hang` the server handles a request, but its answer waits for the next mode. */
type NetworkMode = 'online' | 'offline' | 'hang';

/** What the server stores. Pass the same object to a second fake for a new phone. */
interface FakeServer {
  codesByEmail: Map<string, {sentAtMs: number; attemptCount: number}>;
  usersByEmail: Map<string, AccountUser>;
  entitlementsByUserId: Map<string, ServerEntitlement>;
  userIdsBySubscriptionId: Map<string, string>;
}

interface FakeAccount extends Account {
  server: FakeServer;
  /** Every request that the app made, in order. */
  requests: RequestName[];
  /** Applies to every request, or only to `requestName`. */
  setNetwork(mode: NetworkMode, requestName?: RequestName): void;
  /** Creates `user` on the server with a session on this device, to match a stored user. */
  seedSession(user: AccountUser, entitlement?: ServerEntitlement): void;
  getSessionUser(): AccountUser | null;
}

function createFakeServer(): FakeServer {
  return {
    codesByEmail: new Map(),
    usersByEmail: new Map(),
    entitlementsByUserId: new Map(),
    userIdsBySubscriptionId: new Map(),
  };
}

/** An in-memory `Account`. The real functions are tested against the emulators. */
export function createFakeAccount(
  clock: Pick<Clock, 'now'>,
  server: FakeServer = createFakeServer(),
): FakeAccount {
  const requests: RequestName[] = [];
  const waitingAnswers: (() => void)[] = [];
  let network: {mode: NetworkMode; requestName?: RequestName} = {
    mode: 'online',
  };
  let sessionUser: AccountUser | null = null;

  function getNetworkMode(name: RequestName): NetworkMode {
    return (network.requestName ?? name) === name ? network.mode : 'online';
  }

  async function sendRequest<Value>(
    name: RequestName,
    handle: () => AccountResult<Value>,
  ): Promise<AccountResult<Value>> {
    requests.push(name);
    if (getNetworkMode(name) === 'offline') {
      return {ok: false, reason: 'unreachable'};
    }
    const result = handle();
    while (getNetworkMode(name) === 'hang') {
      await new Promise<void>(resolve => waitingAnswers.push(resolve));
    }
    return result;
  }

  function sendAsUser<Value>(
    name: RequestName,
    handle: (user: AccountUser) => AccountResult<Value>,
  ): Promise<AccountResult<Value>> {
    return sendRequest(name, () =>
      sessionUser && isRegistered(sessionUser.id)
        ? handle(sessionUser)
        : {ok: false, reason: 'signedOut'},
    );
  }

  function isRegistered(userId: string): boolean {
    return [...server.usersByEmail.values()].some(user => user.id === userId);
  }

  function getEntitlement(user: AccountUser): ServerEntitlement {
    return server.entitlementsByUserId.get(user.id) ?? FREE_ENTITLEMENT;
  }

  function getAgeSeconds(sentAtMs: number): number {
    return Math.floor((clock.now().getTime() - sentAtMs) / 1000);
  }

  function issueCode(email: string): AccountResult {
    const previous = server.codesByEmail.get(email);
    const retryAfterSeconds = previous
      ? RESEND_COOLDOWN_SECONDS - getAgeSeconds(previous.sentAtMs)
      : 0;
    if (retryAfterSeconds > 0) {
      return {ok: false, reason: 'cooldown', retryAfterSeconds};
    }
    const sentAtMs = clock.now().getTime();
    server.codesByEmail.set(email, {sentAtMs, attemptCount: 0});
    return {ok: true, value: undefined};
  }

  function redeemCode(email: string, code: string): AccountResult<AccountUser> {
    const issued = server.codesByEmail.get(email);
    if (
      !issued ||
      getAgeSeconds(issued.sentAtMs) >= CODE_LIFETIME_MINUTES * 60
    ) {
      return {ok: false, reason: 'expiredCode'};
    }
    issued.attemptCount += 1;
    const remainingAttempts = MAX_CODE_ATTEMPTS - issued.attemptCount;
    if (code !== FAKE_SIGN_IN_CODE || remainingAttempts < 0) {
      return remainingAttempts > 0
        ? {ok: false, reason: 'wrongCode', remainingAttempts}
        : {ok: false, reason: 'tooManyAttempts'};
    }
    server.codesByEmail.delete(email);
    const user = server.usersByEmail.get(email) ?? {
      id: Math.random().toString(36).slice(2),
      email,
    };
    server.usersByEmail.set(email, user);
    return {ok: true, value: {...user}};
  }

  function applyReceipt(
    user: AccountUser,
    receipt: string,
  ): AccountResult<ServerEntitlement> {
    const purchase = readReceipt(receipt);
    if (!purchase) {
      return {ok: false, reason: 'invalidReceipt'};
    }
    const {subscriptionId, plan, expiresAt} = purchase;
    const ownerId = server.userIdsBySubscriptionId.get(subscriptionId);
    if (ownerId && ownerId !== user.id && isRegistered(ownerId)) {
      return {ok: false, reason: 'receiptInUse'};
    }
    server.userIdsBySubscriptionId.set(subscriptionId, user.id);
    if (expiresAt > (getEntitlement(user).expiresAt ?? '')) {
      const premium = expiresAt > clock.now().toISOString();
      server.entitlementsByUserId.set(user.id, {premium, plan, expiresAt});
    }
    return {ok: true, value: getEntitlement(user)};
  }

  return {
    server,
    requests,
    requestCode: email => sendRequest('requestCode', () => issueCode(email)),
    async signIn(email, code) {
      const result = await sendRequest('signIn', () => redeemCode(email, code));
      if (result.ok) {
        sessionUser = result.value;
      }
      return result;
    },
    async signOut() {
      sessionUser = null;
      return {ok: true, value: undefined};
    },
    fetchEntitlement: () =>
      sendAsUser('fetchEntitlement', user => ({
        ok: true,
        value: getEntitlement(user),
      })),
    verifyReceipt: receipt =>
      sendAsUser('verifyReceipt', user => applyReceipt(user, receipt)),
    deleteAccount: () =>
      sendAsUser('deleteAccount', user => {
        server.entitlementsByUserId.delete(user.id);
        server.usersByEmail.delete(user.email);
        return {ok: true, value: undefined};
      }),
    setNetwork(mode, requestName) {
      network = {mode, requestName};
      waitingAnswers.splice(0).forEach(resume => resume());
    },
    seedSession(user, entitlement = FREE_ENTITLEMENT) {
      const {premium, plan, expiresAt} = entitlement;
      server.usersByEmail.set(user.email, user);
      server.entitlementsByUserId.set(user.id, {premium, plan, expiresAt});
      sessionUser = user;
    },
    getSessionUser: () => sessionUser,
  };
}
