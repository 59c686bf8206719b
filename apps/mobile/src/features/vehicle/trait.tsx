import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from '@/components/icon';
import { Text } from '@/components/text';
import { makeStyles, type Colour } from '@/theme';

interface TraitProps {
  icon: IconName;
  /** With no text, nothing is shown. */
  text: string | false | null | undefined;
  /** Sets it in bold, in this colour. */
  stress?: Colour | false;
  style?: StyleProp<ViewStyle>;
}

/** One thing about a car in a list, told from the others by its icon. */
export function Trait({ icon, text, stress, style }: TraitProps) {
  const styles = useStyles();
  if (!text) return null;
  const colour = stress || 'muted';
  return (
    <View style={[styles.trait, style]}>
      <Icon name={icon} size={14} colour={colour} />
      <Text
        variant="caption"
        colour={colour}
        numberOfLines={1}
        style={[styles.text, !!stress && styles.bold]}
      >
        {text}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(() => ({
  trait: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 3 },
  text: { flexShrink: 1 },
  bold: { fontWeight: '700' },
}));
