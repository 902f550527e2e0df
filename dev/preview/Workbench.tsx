import { roleNames } from '@aulario/contract';
import { useEffect, useState, type ReactElement } from 'react';
import { CACHE_KEY } from '../../src/services/queryCache';
import { apiClient } from '../apiClient';
import { browserDevice } from './browserDevice';
import { DEV_STATE_PATH, type DevState } from './devState';

const POLL_MS = 1000;

function useDevState(): DevState {
  const [state, setState] = useState<DevState>({
    logins: [],
    password: '',
    mails: [],
  });
  useEffect(() => {
    const read = (): Promise<void> =>
      fetch(DEV_STATE_PATH)
        .then(response => response.json())
        .then(setState, () => {});
    void read();
    const timer = setInterval(read, POLL_MS);
    return () => clearInterval(timer);
  }, []);
  return state;
}

export function Workbench(): ReactElement {
  const { logins, password, mails } = useDevState();
  const [restarts, setRestarts] = useState(0);
  const [failure, setFailure] = useState<Error>();

  async function signInAs(email: string): Promise<void> {
    const { refreshToken } = await apiClient('/api').accounts.signIn({
      body: { email, password, deviceName: browserDevice.name },
    });
    await browserDevice.storage.removeItem(CACHE_KEY);
    await browserDevice.keystore.write(refreshToken);
    setFailure(undefined);
    setRestarts(count => count + 1);
  }

  return (
    <main className="workbench">
      <iframe
        key={restarts}
        title="Aulario"
        src={`/?phone${window.location.hash}`}
      />
      <aside>
        <h2>Test logins</h2>
        <p>
          Click one, or type its address and the password{' '}
          <strong>{password}</strong>.
        </p>
        {logins.map(login => (
          <button
            key={login.email}
            onClick={() => signInAs(login.email).catch(setFailure)}
          >
            <strong>
              {login.roles.map(role => roleNames.en[role]).join(', ')}
            </strong>{' '}
            {login.email}
          </button>
        ))}
        {failure && <p role="alert">{failure.message}</p>}
        <h2>Mailbox</h2>
        {mails.length === 0 && <p>Sign-in codes and notices arrive here.</p>}
        {mails.map(mail => (
          <article key={mail.receivedAt + mail.to}>
            <strong>{mail.subject}</strong>
            {`\n${mail.to}\n\n${mail.text}`}
          </article>
        ))}
      </aside>
    </main>
  );
}
