import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, TOUCH_TARGET_PT } from '@/src/theme/tokens';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

const ICON_PT = 20;

type Props = {
  /** The placeholder and the accessible name. */
  label: string;
  query: string;
  onChange(query: string): void;
};

export function SearchField({ label, query, onChange }: Props): ReactElement {
  return (
    <View style={styles.field}>
      <InputBox
        accessibilityLabel={label}
        autoCapitalize="none"
        placeholder={label}
        returnKeyType="search"
        style={[styles.input, query !== '' && styles.inputWithButton]}
        value={query}
        onChangeText={onChange}
      />
      <View style={styles.icon}>
        <Icon name="search" size={ICON_PT} color="placeholder" />
      </View>
      {query !== '' && (
        <IconButton
          label="Clear search"
          icon="close"
          variant="plain"
          style={styles.clearButton}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  // The input spans the field, so that a tap on the icon focuses it too.
  input: { paddingLeft: SPACING.md + ICON_PT + SPACING.sm },
  inputWithButton: { paddingRight: TOUCH_TARGET_PT },
  icon: { position: 'absolute', left: SPACING.md, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
});
