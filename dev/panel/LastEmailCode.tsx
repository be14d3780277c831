import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Text } from '@/components/ui';

import { fetchSentEmails } from '../devApi';
import { PanelSection } from './PanelSection';

export function LastEmailCode(): ReactElement | null {
  const { data: emails } = useQuery({
    queryKey: ['dev', 'emails'],
    queryFn: fetchSentEmails,
    gcTime: 0,
    refetchInterval: 1_000,
  });
  const email = emails?.find(({ code }) => code);
  if (!email) return null;
  return (
    <PanelSection title={`Last code, sent to ${email.to}`}>
      <Text variant="title" selectable>
        {email.code}
      </Text>
    </PanelSection>
  );
}
