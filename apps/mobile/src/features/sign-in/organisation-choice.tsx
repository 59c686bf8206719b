import type { ErrorDetails } from '@keystand/shared';
import { View } from 'react-native';
import { ListRow } from '@/components/list-row';
import { useTranslation } from '@/lib/i18n';
import { StepHeading } from './step-heading';

interface OrganisationChoiceProps {
  namesById: ErrorDetails;
  busy: boolean;
  onPick: (orgId: string) => unknown;
}

export function OrganisationChoice({ namesById, busy, onPick }: OrganisationChoiceProps) {
  const { t } = useTranslation();
  return (
    <>
      <StepHeading title={t('signIn.pickTitle')} hint={t('signIn.pickHint')} />
      <View>
        {Object.entries(namesById).map(([id, name]) => (
          <ListRow
            key={id}
            icon="business-outline"
            title={String(name)}
            disabled={busy}
            onPress={() => onPick(id)}
          />
        ))}
      </View>
    </>
  );
}
