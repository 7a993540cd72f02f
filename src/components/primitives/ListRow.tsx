import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { SPACING } from '@/src/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type Props = Pick<
  TouchableProps,
  | 'accessibilityActions'
  | 'accessibilityHint'
  | 'accessibilityLabel'
  | 'disabled'
  | 'onAccessibilityAction'
  | 'style'
> & {
  title: string;
  subtitle?: string;
  /** Secondary text at the end of the row. */
  value?: string;
  icon?: IconName;
  /** A picture at the start of the row, inside its touch target. */
  leading?: ReactNode;
  /** Buttons at the end of the row, outside its touch target. */
  trailing?: ReactNode;
  /** Truncates the title and the subtitle; by default they wrap. */
  numberOfLines?: number;
  hasChevron?: boolean;
  isDestructive?: boolean;
  onPress?(): void;
};

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  numberOfLines,
  hasChevron = false,
  isDestructive = false,
  style,
  onPress,
  ...touchableProps
}: Props): ReactElement {
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} size={20} color={isDestructive ? 'dangerText' : 'accentText'} />}
      <View style={styles.labels}>
        <AppText color={isDestructive ? 'dangerText' : 'text'} numberOfLines={numberOfLines}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="subtitle" color="secondaryText" numberOfLines={numberOfLines}>
            {subtitle}
          </AppText>
        )}
      </View>
      {value !== undefined && <AppText color="secondaryText">{value}</AppText>}
      {hasChevron && <Icon name="chevronRight" size={18} color="secondaryText" />}
    </>
  );
  const contentStyle = [styles.content, trailing ? styles.beforeTrailing : null];

  return (
    <View style={[styles.row, style]}>
      {onPress ? (
        <Touchable
          accessibilityLabel={[title, subtitle, value].filter(Boolean).join(', ')}
          style={contentStyle}
          onPress={() => onPress()}
          {...touchableProps}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={contentStyle}>
          {content}
        </View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  beforeTrailing: { paddingRight: SPACING.xs },
  labels: { flex: 1, gap: 2 },
  trailing: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.sm },
});
