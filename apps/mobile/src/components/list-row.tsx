import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, useTheme, type Tone } from '@/theme';
import { Icon, type IconName } from './icon';
import { IconCircle } from './icon-circle';
import { Text } from './text';
import { Touchable } from './touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => unknown;
  /** Makes the row one of a set of options: a radio in place of the chevron. */
  selected?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
}

/** Has no side padding of its own: put it in a `<Card divided>` or a sheet. */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  selected,
  ...props
}: ListRowProps) {
  const { cramped } = useTheme();
  const styles = useStyles();
  const content = (
    <>
      {!cramped && (icon ? <IconCircle name={icon} tone={tone} size={40} /> : leading)}
      <View style={styles.body}>
        <View style={styles.words}>
          <Text variant="strong" colour={tone === 'danger' ? 'danger' : 'text'}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="secondary" colour="muted">
              {subtitle}
            </Text>
          )}
        </View>
        {trailing}
      </View>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;

  const isOption = selected !== undefined;
  return (
    <Touchable
      {...props}
      role={isOption ? 'radio' : 'button'}
      aria-checked={selected}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      {isOption ? (
        <Icon
          name={selected ? 'checkmark-circle' : 'ellipse-outline'}
          colour={selected ? 'accent' : 'control'}
          size={26}
        />
      ) : (
        <Icon name="chevron-forward" colour="control" size={20} />
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ size, space, type }) => ({
  row: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
  },
  // What trails goes under the words where it would leave them too narrow to read.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.sm,
    rowGap: space.xxs,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 6.5 * type.strong.fontSize },
}));
