import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { FormField } from '@/components/form-field';
import { TapShield } from '@/components/tap-shield';
import { useTranslation } from '@/lib/i18n';
import { makeStyles } from '@/theme';
import type { ClaimForm } from './claim-values';
import { CustomerFields } from './customer-fields';
import { MakeAndColour } from './make-and-colour';
import { TenantField } from './tenant-field';

interface DetailFieldsProps {
  form: ClaimForm;
  onEntered: () => void;
  /** Follows the customer. */
  children: ReactNode;
}

/** The fields under the plate, which a known car fills in: its customer, and then all that is optional. */
export function DetailFields({ form, onEntered, children }: DetailFieldsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const brought = useWatch({ control: form.control, name: 'brought' });

  function noteTouch() {
    onEntered();
    return false;
  }

  return (
    <View style={styles.fields} onFocus={onEntered} onStartShouldSetResponderCapture={noteTouch}>
      <CustomerFields form={form} />
      {children}
      <TenantField form={form} />
      <MakeAndColour form={form} />
      <FormField
        control={form.control}
        name="keyHook"
        label={t('claim.keyHook')}
        placeholder={t('common.optional')}
        autoCapitalize="characters"
        autoComplete="off"
      />
      <FormField
        multiline
        control={form.control}
        name="conditionNote"
        label={t('claim.conditionNote')}
        placeholder={t('claim.conditionHint')}
      />
      {brought && <TapShield key={brought.plate} />}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  fields: { gap: space.md },
}));
