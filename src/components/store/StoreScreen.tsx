import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { refreshCatalogue } from '@/src/actions/refreshCatalogue';
import { TabScreen } from '@/src/components/frames/TabScreen';
import { IconButton } from '@/src/components/primitives/IconButton';
import { useApp } from '@/src/hooks/useApp';

import { CatalogueList } from './CatalogueList';

type Props = { isFocused: boolean; onPackLoaded(): void };

export function StoreScreen({ isFocused, onPackLoaded }: Props): ReactElement {
  const app = useApp();
  const isLoading = useStore(app.catalogue, ({ status }) => status === 'loading');

  useEffect(() => {
    if (isFocused) {
      void refreshCatalogue(app);
    }
  }, [app, isFocused]);

  return (
    <TabScreen
      title="Store"
      background="canvas"
      headerButtons={
        <IconButton
          label="Refresh"
          icon="refresh"
          disabled={isLoading}
          onPress={() => void refreshCatalogue(app)}
        />
      }>
      <CatalogueList onPackLoaded={onPackLoaded} />
    </TabScreen>
  );
}
