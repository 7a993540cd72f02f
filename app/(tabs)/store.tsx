import { router, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';

import { StoreScreen } from '@/src/components/store/StoreScreen';

function openPads(): void {
  router.navigate('/');
}

export default function StoreRoute(): ReactElement {
  return <StoreScreen isFocused={useIsFocused()} onPackLoaded={openPads} />;
}
