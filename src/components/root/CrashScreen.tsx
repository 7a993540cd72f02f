import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { Button } from '@/src/components/primitives/Button';
import { EmptyState } from '@/src/components/primitives/EmptyState';
import { useApp } from '@/src/hooks/useApp';

import { AppShell } from './AppShell';

/** Replaces the app after a rendering error. It stops the transport, which saves a running take. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { transport } = useApp();

  useEffect(() => transport.stop(), [transport]);

  return (
    <AppShell>
      <EmptyState
        icon="warning"
        title="Something went wrong"
        message="If trying again doesn’t help, close Wubsmith and reopen it.">
        <Button label="Try again" variant="primary" onPress={() => void retry()} />
      </EmptyState>
    </AppShell>
  );
}
