import type { ReactElement } from 'react';

import { SettingsScreen } from '@/src/components/settings/SettingsScreen';
import { useCloseModal } from '@/src/hooks/useCloseModal';

export default function SettingsRoute(): ReactElement {
  return <SettingsScreen onClose={useCloseModal()} />;
}
