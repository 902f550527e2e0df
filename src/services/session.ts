import type { Tokens } from '@aulario/contract';
import type { Keystore, Unsubscribe } from '../types/device';
import { ApiError, refusalIn } from './apiError';
import { createSignal } from './signal';

/** `expired` is signed out by the server, which the sign-in screen explains. */
export type SessionStatus = 'starting' | 'signedIn' | 'signedOut' | 'expired';

export interface Session {
  status(): SessionStatus;
  subscribe(listener: () => void): Unsubscribe;
  /** Resumes the stored sign-in, with no need of a network. */
  restore(): Promise<void>;
  begin(tokens: Tokens): Promise<void>;
  /** Signs out at once on this phone, and tells the server if it can be reached. */
  end(): Promise<void>;
  /** Makes a call with the access token. A 401 brings one refresh and one retry. */
  authorized<Reply>(
    call: (accessToken: string) => Promise<Reply>,
  ): Promise<Reply>;
}

interface SessionParts {
  keystore: Keystore;
  refresh(refreshToken: string): Promise<Tokens>;
  revoke(accessToken: string): Promise<unknown>;
  /** Removes what the phone holds about the person. */
  forget(): Promise<unknown>;
}

interface SignIn {
  refreshToken: string;
  accessToken?: string;
  renewal?: Promise<string>;
}

const isUnauthenticated = (error: unknown): boolean =>
  refusalIn(error)?.status === 401;

export function createSession({
  keystore,
  refresh,
  revoke,
  forget,
}: SessionParts): Session {
  const changes = createSignal();
  let status: SessionStatus = 'starting';
  let current: SignIn | undefined;

  function become(next: SessionStatus, signIn?: SignIn): void {
    status = next;
    current = signIn;
    changes.emit();
  }

  async function close(next: SessionStatus): Promise<void> {
    become(next);
    await Promise.allSettled([keystore.clear(), forget()]);
  }

  // A keystore that fails costs a sign-in at the next start, not this one.
  const remember = (refreshToken: string): Promise<void> =>
    keystore.write(refreshToken).catch(() => {});

  async function rotate(signIn: SignIn): Promise<string> {
    try {
      const tokens = await refresh(signIn.refreshToken);
      if (current === signIn) {
        await remember(tokens.refreshToken);
      }
      return Object.assign(signIn, tokens).accessToken;
    } catch (error) {
      if (current === signIn && isUnauthenticated(error)) {
        await close('expired');
      }
      throw error;
    } finally {
      signIn.renewal = undefined;
    }
  }

  async function callAs<Reply>(
    signIn: SignIn,
    call: (accessToken: string) => Promise<Reply>,
  ): Promise<Reply> {
    const renew = (): Promise<string> => (signIn.renewal ??= rotate(signIn));
    const used = signIn.accessToken ?? (await renew());
    try {
      return await call(used);
    } catch (error) {
      if (!isUnauthenticated(error)) {
        throw error;
      }
      const newer =
        signIn.accessToken === used ? undefined : signIn.accessToken;
      return call(newer ?? (await renew()));
    }
  }

  return {
    status: () => status,
    subscribe: changes.subscribe,

    restore: async () => {
      const refreshToken = await keystore.read().catch(() => null);
      if (refreshToken) {
        become('signedIn', { refreshToken });
      } else {
        await Promise.allSettled([forget()]);
        become('signedOut');
      }
    },

    begin: async tokens => {
      await Promise.allSettled([forget()]);
      await remember(tokens.refreshToken);
      become('signedIn', { ...tokens });
    },

    end: () => {
      if (current) {
        callAs(current, revoke).catch(() => {});
      }
      return close('signedOut');
    },

    authorized: call =>
      current ? callAs(current, call) : Promise.reject(new ApiError('refused')),
  };
}
