import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { installStorePack, isPackUpToDate } from '@/src/actions/installStorePack';
import { loadPack } from '@/src/actions/loadPack';
import type { CatalogueEntry } from '@/src/catalogue/catalogueEntry';
import { getStorePackId } from '@/src/catalogue/install/storePackFiles';
import { describePack } from '@/src/components/packs/packListing';
import { Button } from '@/src/components/primitives/Button';
import { useApp } from '@/src/hooks/useApp';
import { useHaptics } from '@/src/hooks/useHaptics';
import type { Pack } from '@/src/storage/records/pack';
import { SPACING } from '@/src/theme/tokens';

type Props = { entry: CatalogueEntry; onPackLoaded(): void };

export function StorePackButtons({ entry, onPackLoaded }: Props): ReactElement {
  const app = useApp();
  const playHaptic = useHaptics();
  const pack = useStore(app.packs, ({ records }) => records.get(getStorePackId(entry.id)));
  const sharedProps = { isCompact: true, accessibilityHint: entry.title, style: styles.button };

  function handleInstall(): void {
    playHaptic('tick');
    void installStorePack(app, entry);
  }

  async function handleLoad(packId: string): Promise<void> {
    const { status } = await loadPack(app, packId);
    if (status === 'done') {
      onPackLoaded();
    }
  }

  return (
    <View style={styles.row}>
      {pack && isPackUpToDate(pack, entry) ? (
        <Button
          {...sharedProps}
          label="Installed"
          onPress={() =>
            void app.dialogs.showAlert({ title: pack.name, items: listPackDetails(pack) })
          }
        />
      ) : (
        <Button
          {...sharedProps}
          label={pack ? 'Update' : 'Free'}
          icon="download"
          variant="tinted"
          onPress={handleInstall}
        />
      )}
      {pack && (
        <Button
          {...sharedProps}
          label="Load"
          variant="primary"
          onPress={() => void handleLoad(pack.id)}
        />
      )}
    </View>
  );
}

function listPackDetails(pack: Pack): string[] {
  const { credit, storeVersion, licence } = pack;
  return compact([
    credit && `By ${credit}`,
    describePack(pack),
    `Version ${storeVersion}`,
    licence && `Licence: ${licence}`,
  ]);
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
