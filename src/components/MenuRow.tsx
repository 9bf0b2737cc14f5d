import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '@/theme';
import { AppText } from './AppText';
import { CaretRightIcon, type Icon } from './icons';
import { IconTile } from './IconTile';
import { Toggle } from './Toggle';
import { Touchable } from './Touchable';

interface RowContentProps {
  icon: Icon;
  label: string;
  value?: string;
  children?: ReactNode;
}

/** The layout of a menu row, for a row that holds its own control. */
export function RowContent({
  icon,
  label,
  value,
  children,
}: RowContentProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" style={styles.text}>
          {label}
        </AppText>
        {value && (
          <AppText color="textSecondary" style={styles.text}>
            {value}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

export function MenuRow({
  onPress,
  ...content
}: Omit<RowContentProps, 'children'> & { onPress(): void }): ReactElement {
  const { colors, direction } = useTheme();
  return (
    <Touchable onPress={onPress}>
      <RowContent {...content}>
        <CaretRightIcon
          size={18}
          color={colors.textSecondary}
          mirrored={direction === 'rtl'}
        />
      </RowContent>
    </Touchable>
  );
}

interface SwitchRowProps {
  icon: Icon;
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({
  isOn,
  onChange,
  ...content
}: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <RowContent {...content}>
        <Toggle isOn={isOn} />
      </RowContent>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { flexShrink: 1 },
});
