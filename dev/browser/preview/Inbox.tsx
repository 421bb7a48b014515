import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { SECOND_MS } from '../../../domain/time';
import { getOrigin } from '../../addresses';
import { TEST_LOGINS, type PreviewPhoneId } from '../../seed/testLogins';
import { extractCode, fetchInbox, type InboxMessage } from '../../standIns/inbox';

const VISIBLE_MESSAGE_COUNT = 3;

/** A message to an address or number of no test login appears beside both phones. */
function isAddressedToPhone({ to }: InboxMessage, phoneId: PreviewPhoneId): boolean {
  const login = TEST_LOGINS.find(({ email, phoneNumber }) => to === email || to === phoneNumber);
  return !login || login.phoneId === phoneId;
}

export function Inbox({ phoneId }: { phoneId: PreviewPhoneId }): ReactNode {
  const { data = [], isError } = useQuery({
    queryKey: ['inbox'],
    queryFn: () => fetchInbox(getOrigin('standIns')),
    refetchInterval: SECOND_MS,
    retry: false,
  });
  const messages = data
    .filter(message => isAddressedToPhone(message, phoneId))
    .slice(0, VISIBLE_MESSAGE_COUNT);

  return (
    <div className="card">
      <h2>Inbox</h2>
      {isError && <p role="alert">Can’t reach the inbox. Is “npm run dev” still running?</p>}
      {!isError && messages.length === 0 && (
        <small>Codes sent to any address or number appear here.</small>
      )}
      <ul aria-label="Inbox" aria-live="polite">
        {messages.map(message => (
          <li key={message.id} title={message.text}>
            <small>
              {message.to}
              <br />
              {message.channel === 'mail' ? 'E-mail' : 'SMS'},{' '}
              {new Date(message.receivedAt).toLocaleTimeString()}
            </small>
            <code className="copyable">{extractCode(message)}</code>
          </li>
        ))}
      </ul>
    </div>
  );
}
