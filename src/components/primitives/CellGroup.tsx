import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/src/theme/createStylesHook';
import { RADIUS, SPACING } from '@/src/theme/tokens';

import { AppText } from './AppText';
import { SectionHeading } from './SectionHeading';
import { Separator } from './Separator';

type Props = { title?: string; footer?: string; children: ReactNode };

/** A rounded group of rows with separators, for a screen on the `canvas` colour. */
export function CellGroup({ title, footer, children }: Props): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View>
      {title !== undefined && <SectionHeading title={title} />}
      <View style={styles.group}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator />}
            {row}
          </Fragment>
        ))}
      </View>
      {footer !== undefined && (
        <AppText variant="subtitle" color="secondaryText" style={styles.footer}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

/** Pads a control so that it lines up with the `ListRow`s of its group. */
export function Cell({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().cell}>{children}</View>;
}

const useStyles = createStylesHook((colors) => ({
  group: { borderRadius: RADIUS.group, backgroundColor: colors.surface, overflow: 'hidden' },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: 6 },
  cell: { paddingHorizontal: SPACING.lg, paddingVertical: 10, gap: SPACING.sm },
}));
