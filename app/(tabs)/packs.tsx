import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { PacksScreen } from '@/src/components/packs/PacksScreen';

export default function PacksRoute(): ReactElement {
  return <PacksScreen onOpenPads={() => router.navigate('/')} />;
}
