import { useState, type ReactNode } from 'react';
import type { FakeNotifications } from './fakeNotifications';

const MAX_MESSAGE_COUNT = 5;

interface Message {
  title: string;
  body: string;
  data: unknown;
}

interface NotificationTrayProps {
  notifications: FakeNotifications;
  serverUrl: string;
}

/** Lists the latest messages that the dev server sent to this tab. A click is a tap on one. */
export function NotificationTray({ notifications, serverUrl }: NotificationTrayProps): ReactNode {
  const [messages, setMessages] = useState<Message[]>();

  async function loadMessages(): Promise<void> {
    const query = new URLSearchParams({ token: notifications.token.getValue() });
    const response = await fetch(`${serverUrl}/dev/push-messages?${query}`);
    setMessages((await response.json()).slice(-MAX_MESSAGE_COUNT));
  }

  return (
    <>
      <button onClick={loadMessages}>Load notifications</button>
      {messages?.length === 0 && 'None yet'}
      {messages?.map(({ title, body, data }, index) => (
        <button
          key={index}
          onClick={() => notifications.tap.setValue({ id: crypto.randomUUID(), data })}
        >
          {title}: {body}
        </button>
      ))}
    </>
  );
}
