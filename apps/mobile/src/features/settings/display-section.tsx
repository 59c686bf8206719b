import { languages, translator } from '@keystand/shared';
import { Card } from '@/components/card';
import { Choices } from '@/components/choices';
import { Section } from '@/components/section';
import { ToggleRow } from '@/components/toggle-row';
import { useTranslation } from '@/lib/i18n';
import { usePreferences } from '@/lib/preferences';

const themes = ['system', 'light', 'dark'] as const;
const textSizes = ['normal', 'large', 'largest'] as const;
/** Each language is named in itself, so that its readers find it whatever the app is showing. */
const languageNames = languages.map((value) => ({
  value,
  label: translator(value)('settings.languageName'),
}));

export function DisplaySection() {
  const { t } = useTranslation();
  const preferences = usePreferences();
  return (
    <Section title={t('settings.display')}>
      <Card>
        <Choices
          segmented
          label={t('settings.theme')}
          options={themes.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
          value={preferences.theme}
          onChange={(theme) => usePreferences.setState({ theme })}
        />
        <Choices
          segmented
          label={t('settings.language')}
          options={[{ value: 'system', label: t('settings.themes.system') }, ...languageNames]}
          value={preferences.language}
          onChange={(language) => usePreferences.setState({ language })}
        />
        <Choices
          segmented
          label={t('settings.textSize')}
          options={textSizes.map((value) => ({ value, label: t(`settings.textSizes.${value}`) }))}
          value={preferences.textSize}
          onChange={(textSize) => usePreferences.setState({ textSize })}
        />
        <ToggleRow
          label={t('settings.reducedMotion')}
          hint={t('settings.reducedMotionHint')}
          value={preferences.reducedMotion}
          onChange={(reducedMotion) => usePreferences.setState({ reducedMotion })}
        />
      </Card>
    </Section>
  );
}
