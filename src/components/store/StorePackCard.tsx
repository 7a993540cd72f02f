import { memo, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { cancelPackDownload } from '@/src/actions/installStorePack';
import type { CatalogueEntry } from '@/src/catalogue/catalogueEntry';
import { AppText } from '@/src/components/primitives/AppText';
import { Icon } from '@/src/components/primitives/Icon';
import { useApp } from '@/src/hooks/useApp';
import { SPACING } from '@/src/theme/tokens';
import { formatByteCount, formatCount } from '@/src/utils/formatters';

import { CardFrame } from './CardFrame';
import { DownloadProgress } from './DownloadProgress';
import { StorePackButtons } from './StorePackButtons';

const NO_BREAK_SPACE = '\u00a0';

type Props = { entry: CatalogueEntry; onPackLoaded(): void };

export const StorePackCard = memo(function StorePackCard({
  entry,
  onPackLoaded,
}: Props): ReactElement {
  const app = useApp();
  const download = useStore(app.catalogue, ({ downloads }) => downloads.get(entry.id));
  const sizeText = formatByteCount(entry.sizeBytes).replace(' ', NO_BREAK_SPACE);

  // The icon shows until the cover has loaded over it, and stays if the cover fails.
  const cover = (
    <>
      <Icon name="waveform" size={32} color="placeholder" />
      <Image
        accessibilityIgnoresInvertColors
        source={{ uri: entry.coverUrl }}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
  const failure = download?.state === 'failed' && (
    <View style={styles.row}>
      <Icon name="warning" size={18} color="dangerText" />
      <AppText variant="subtitle" color="dangerText" style={styles.failureText}>
        {download.reason}
      </AppText>
    </View>
  );

  return (
    <CardFrame label={entry.title} cover={cover} footer={failure}>
      <View accessible style={styles.details}>
        <AppText variant="headline">{entry.title}</AppText>
        <AppText variant="subtitle" color="secondaryText" numberOfLines={2}>
          {entry.collaborator}
        </AppText>
        <AppText variant="subtitle" color="secondaryText">
          {formatCount(entry.sampleCount, 'sample')} · {sizeText}
        </AppText>
      </View>
      {download?.state === 'downloading' ? (
        <DownloadProgress
          percent={download.percent}
          onCancel={() => cancelPackDownload(app, entry.id)}
        />
      ) : (
        <StorePackButtons entry={entry} onPackLoaded={onPackLoaded} />
      )}
    </CardFrame>
  );
});

const styles = StyleSheet.create({
  details: { gap: 1 },
  row: { flexDirection: 'row', gap: SPACING.sm },
  failureText: { flex: 1 },
});
