import { useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';

import { Chip, Text } from '@/components/ui';
import { startSession } from '@/store/session';

import { createTestSession, fetchTestLogins } from '../devApi';
import { PanelSection } from './PanelSection';

export function TestLogins({ onSignIn }: { onSignIn: () => void }): ReactElement {
  const logins = useQuery({ queryKey: ['dev', 'logins'], queryFn: fetchTestLogins, gcTime: 0 });
  const signIn = useMutation({
    mutationFn: createTestSession,
    onSuccess(token) {
      onSignIn();
      startSession(token);
    },
  });
  const error = signIn.error ?? logins.error;

  return (
    <PanelSection title="Sign in as">
      {logins.data?.logins.map(({ email, label }) => (
        <Chip key={email} label={label} onPress={() => signIn.mutate(email)} />
      ))}
      <Chip icon="add" label="A new player" onPress={() => signIn.mutate(`${randomUUID()}@example.com`)} />
      {error && <Text color="danger">{error.message}</Text>}
    </PanelSection>
  );
}
