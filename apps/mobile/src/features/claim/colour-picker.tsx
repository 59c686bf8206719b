import { carColours, swatchOf } from '@keystand/shared';
import { useState } from 'react';
import { View } from 'react-native';
import { Field } from '@/components/field';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import { Touchable } from '@/components/touchable';
import { useTranslation } from '@/lib/i18n';
import { makeStyles } from '@/theme';
import { carPaints } from '@/theme/car-paints';

interface ColourPickerProps {
  value: string;
  onChange: (colour: string) => void;
  /** A swatch was chosen, so the form may move on. */
  onPicked?: () => void;
  error?: string;
}

export function ColourPicker({ value, onChange, onPicked, error }: ColourPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [typing, setTyping] = useState(false);
  const chosen = typing ? undefined : swatchOf(value);
  const other = typing || (value !== '' && !chosen);

  function pick(colour: string, byTyping = false) {
    setTyping(byTyping);
    onChange(colour);
    if (colour) onPicked?.();
  }

  return (
    <Field label={t('claim.colour')} error={error}>
      <View role="radiogroup" aria-label={t('claim.colour')} style={styles.swatches}>
        {carColours.map((colour) => (
          <Swatch
            key={colour}
            name={t(`claim.colours.${colour}`)}
            paint={carPaints[colour]}
            selected={colour === chosen}
            onPress={() => pick(colour === chosen ? '' : colour)}
          />
        ))}
        <Swatch name={t('claim.otherColour')} selected={other} onPress={() => other || pick('', true)} />
      </View>
      {other && (
        <TextField
          hideLabel
          label={t('claim.colourName')}
          placeholder={t('claim.colourName')}
          autoFocus={typing}
          value={value}
          onFocus={() => setTyping(true)}
          onChangeText={onChange}
        />
      )}
    </Field>
  );
}

interface SwatchProps {
  name: string;
  paint?: string;
  selected: boolean;
  onPress: () => void;
}

function Swatch({ name, paint, selected, onPress }: SwatchProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={name}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.swatch, selected && styles.selected]}
    >
      <View style={[styles.paint, { backgroundColor: paint }]}>
        {!paint && <Icon name="ellipsis-horizontal" size={18} colour="muted" />}
      </View>
      <Text variant="tag" colour={selected ? 'text' : 'muted'}>
        {name}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colours, radius, space, textScale, tints }) => ({
  swatches: { flexDirection: 'row', flexWrap: 'wrap' },
  swatch: {
    minWidth: textScale > 1 ? '25%' : '16.6%',
    alignItems: 'center',
    gap: 2,
    paddingTop: 6,
    paddingBottom: space.xxs,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colours.accent, backgroundColor: tints.accent.background },
  paint: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colours.control,
  },
}));
