import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { refreshCatalogue } from '@/src/actions/refreshCatalogue';
import { Button } from '@/src/components/primitives/Button';
import { EmptyState } from '@/src/components/primitives/EmptyState';
import { useApp } from '@/src/hooks/useApp';

import { SkeletonCards } from './SkeletonCards';

type Props = {
  /** The size of the catalogue before any search; null while it is unknown. */
  entryCount: number | null;
};

/** What the Store shows when it has no card to list. */
export function CataloguePlaceholder({ entryCount }: Props): ReactElement {
  const app = useApp();
  const isUnavailable = useStore(app.catalogue, ({ status }) => status === 'unavailable');

  if (isUnavailable) {
    return (
      <EmptyState
        icon="offline"
        title="Store unavailable offline"
        message="Check your connection. The packs you have still work.">
        <Button
          label="Retry"
          icon="refresh"
          variant="primary"
          onPress={() => void refreshCatalogue(app)}
        />
      </EmptyState>
    );
  }
  if (entryCount === null) {
    return <SkeletonCards />;
  }
  if (entryCount === 0) {
    return (
      <EmptyState icon="store" title="No packs yet" message="Refresh to check for new ones." />
    );
  }
  return <EmptyState icon="search" title="No packs found" message="Try another title or artist." />;
}
