import {type ReactElement, useEffect, useState} from 'react';
import {FAKE_SIGN_IN_CODE} from '../../../test/fakes/createFakeAccount';
import {fetchInbox, type InboxMessage} from '../../backend/inbox';
import {Section} from './controls';
import type {SectionProps} from './Panel';

const POLL_INTERVAL_MS = 1500;
const MAX_MESSAGE_COUNT = 2;

/** Returns the newest messages, or null once the mail server has failed to answer. */
function useInbox(): InboxMessage[] | null {
  const [messages, setMessages] = useState<InboxMessage[] | null>([]);
  const isReachable = messages !== null;
  useEffect(() => {
    if (!isReachable) {
      return undefined;
    }
    const interval = setInterval(() => {
      fetchInbox().then(
        inbox => setMessages(inbox.slice(0, MAX_MESSAGE_COUNT)),
        () => setMessages(null),
      );
    }, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isReachable]);
  return messages;
}

function Inbox(): ReactElement {
  const messages = useInbox();
  const [openMessage, setOpenMessage] = useState<InboxMessage | null>(null);
  if (!messages) {
    return (
      <p className="note">
        The mail server is not running. Start it with npm run dev, then reload.
      </p>
    );
  }
  return (
    <>
      {messages.length === 0 && (
        <p className="note">Sign-in codes arrive here.</p>
      )}
      {messages.map(message => (
        <button
          key={message.id}
          className="entry"
          onClick={() => setOpenMessage(message)}>
          <strong>{message.subject}</strong>
          <p>To {message.to}</p>
        </button>
      ))}
      {openMessage && (
        <dialog
          className="mail"
          ref={dialog => dialog?.showModal()}
          onClose={() => setOpenMessage(null)}>
          <form method="dialog" className="actions">
            <strong>{openMessage.subject}</strong>
            <button>Close</button>
          </form>
          <iframe title="Message" sandbox="" srcDoc={openMessage.html} />
        </dialog>
      )}
    </>
  );
}

export function InboxSection({simulator}: SectionProps): ReactElement {
  return (
    <Section title="Mail">
      {simulator.connectivity.backend === 'fake' ? (
        <p className="note">
          This scenario uses a fake server, whose sign-in code is{' '}
          {FAKE_SIGN_IN_CODE}.
        </p>
      ) : (
        <Inbox />
      )}
    </Section>
  );
}
