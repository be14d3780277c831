import { useQuery, type QueryFunctionContext } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Chip } from '@/components/ui';

import { fetchPushMessages, type SentPushMessage } from '../devApi';
import { emitPushMessage } from '../fakes/push';
import { useFakeSettings } from '../fakes/settings';
import { PanelSection } from './PanelSection';

const MAX_MESSAGE_COUNT = 5;
const TEST_MESSAGE = { title: 'Test message', body: 'Opens Invites', path: '/invites' };

async function collectMessages({ client, queryKey }: QueryFunctionContext<string[]>): Promise<SentPushMessage[]> {
  const earlierMessages = client.getQueryData<SentPushMessage[]>(queryKey) ?? [];
  const newMessages = await fetchPushMessages(queryKey[2] ?? '');
  return [...earlierMessages, ...newMessages].slice(-MAX_MESSAGE_COUNT);
}

/** The notifications that the server pushed to this device. Pressing one acts as tapping it on the lock screen. */
export function PushMessages({ onOpen }: { onOpen: () => void }): ReactElement {
  const pushToken = useFakeSettings((settings) => settings.pushToken);
  const { data: messages = [] } = useQuery({
    queryKey: ['dev', 'pushMessages', pushToken ?? ''],
    queryFn: collectMessages,
  });

  return (
    <PanelSection title="Tap a notification">
      {[...messages, TEST_MESSAGE].map((message, index) => (
        <Chip
          key={index}
          icon="notifications"
          label={message.title}
          onPress={() => {
            onOpen();
            emitPushMessage({ ...message, wasTapped: true });
          }}
        />
      ))}
    </PanelSection>
  );
}
