import { useState } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useTranslation } from '@/lib/i18n';
import { makeStyles, useTheme } from '@/theme';
import { useFieldStyles } from './field';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Input } from './input';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  placeholder?: string;
  autoFocus?: boolean;
  maxLength?: number;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, placeholder, style, ...input }: SearchFieldProps) {
  const { t } = useTranslation();
  const { cramped } = useTheme();
  const field = useFieldStyles();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[field.box, styles.box, focused && field.focused, style]}>
      <Icon name="search-outline" colour="muted" />
      <Input
        {...input}
        role="searchbox"
        aria-label={label}
        placeholder={placeholder ?? (cramped ? t('common.search') : label)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={field.input}
      />
      {input.value !== '' && (
        <IconButton
          icon="close-circle"
          variant="plain"
          label={t('common.clear')}
          onPress={() => input.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  box: { minHeight: 48, paddingRight: 2, borderColor: colours.border },
}));
