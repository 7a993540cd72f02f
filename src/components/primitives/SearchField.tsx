import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/src/theme/createStylesHook';
import { RADIUS, SPACING } from '@/src/theme/tokens';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

type Props = {
  /** The placeholder and the accessible name. */
  label: string;
  query: string;
  onChange(query: string): void;
};

export function SearchField({ label, query, onChange }: Props): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.field}>
      <Icon name="search" size={20} color="placeholder" />
      <InputBox
        accessibilityLabel={label}
        autoCapitalize="none"
        placeholder={label}
        returnKeyType="search"
        style={styles.input}
        value={query}
        onChangeText={onChange}
      />
      {query !== '' && (
        <IconButton label="Clear search" icon="close" onPress={() => onChange('')} />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.group,
    backgroundColor: colors.control,
  },
  input: { flex: 1, paddingHorizontal: SPACING.sm },
}));
