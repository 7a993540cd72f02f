import { capitalize } from 'es-toolkit';
import { useState, type ReactElement } from 'react';

import appConfig from '@/app.json';
import { ModalScreen } from '@/src/components/frames/ModalScreen';
import { ScrollColumn } from '@/src/components/frames/ScrollColumn';
import { Cell, CellGroup } from '@/src/components/primitives/CellGroup';
import { ListRow } from '@/src/components/primitives/ListRow';
import { PillGroup } from '@/src/components/primitives/PillGroup';
import { Toggle } from '@/src/components/primitives/Toggle';
import { useSetting } from '@/src/hooks/useSetting';
import { THEMES } from '@/src/settings/settingsSchema';

import { CalibrationSheet } from './CalibrationSheet';
import { CreditsGroup } from './CreditsGroup';
import { StorageGroup } from './StorageGroup';

const THEME_OPTIONS = THEMES.map((theme) => ({ value: theme, label: capitalize(theme) }));

type Props = { onClose(): void };

export function SettingsScreen({ onClose }: Props): ReactElement {
  const [theme, setTheme] = useSetting('theme');
  const [isHapticsEnabled, setIsHapticsEnabled] = useSetting('isHapticsEnabled');
  const [latencyOffsetMs] = useSetting('latencyOffsetMs');
  const [isCalibrating, setIsCalibrating] = useState(false);

  return (
    <ModalScreen title="Settings" background="canvas" onDone={onClose}>
      <ScrollColumn>
        <CellGroup title="Theme">
          <Cell>
            <PillGroup label="Theme" options={THEME_OPTIONS} value={theme} onChange={setTheme} />
          </Cell>
        </CellGroup>
        <CellGroup
          title="Playing"
          footer="If overdubs land late, as they do on Bluetooth headphones, set the output delay.">
          <Cell>
            <Toggle label="Haptics" isOn={isHapticsEnabled} onChange={setIsHapticsEnabled} />
          </Cell>
          <ListRow
            hasChevron
            title="Output delay"
            value={`${latencyOffsetMs} ms`}
            onPress={() => setIsCalibrating(true)}
          />
        </CellGroup>
        <StorageGroup />
        <CreditsGroup version={appConfig.expo.version} />
      </ScrollColumn>
      {isCalibrating && <CalibrationSheet onClosed={() => setIsCalibrating(false)} />}
    </ModalScreen>
  );
}
