import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import { Icon } from './Icon';
import { layoutStyles } from './layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-label' | 'aria-checked' | 'aria-expanded' | 'testID'
> {
  title: string;
  subtitle?: string | null;
  /** Usually an IconTile or a thumbnail. */
  leading?: ReactNode;
  /** Defaults to a chevron when the row is pressable; null shows nothing. */
  trailing?: ReactNode;
  /** Limits both the title and the subtitle. Larger text gets proportionally more lines. */
  numberOfLines?: number;
  onPress?: () => void;
}

/** A row without a background: put one or several in a RowGroup. */
export function ListRow({
  title,
  subtitle,
  leading,
  onPress,
  trailing,
  numberOfLines,
  ...props
}: ListRowProps) {
  const { fontScale } = useWindowDimensions();
  const maxLineCount = numberOfLines && Math.ceil(numberOfLines * fontScale);
  const content = (
    <>
      {leading}
      <View style={layoutStyles.fill}>
        <Text variant="bodyStrong" numberOfLines={maxLineCount}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="textMuted" numberOfLines={maxLineCount}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing === undefined && onPress ? (
        <Icon name="chevron-right" color="textMuted" />
      ) : (
        trailing
      )}
    </>
  );
  if (!onPress)
    return (
      <View {...props} style={styles.row}>
        {content}
      </View>
    );
  return (
    <Touchable {...props} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.header,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
