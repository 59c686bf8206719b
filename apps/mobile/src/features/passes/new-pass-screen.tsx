import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { LoadedScreen } from '@/features/admin/records/loaded-screen';
import { useTranslation } from '@/lib/i18n';
import { useSite } from '@/lib/session';
import { PassEditor } from './pass-editor';
import { passQuery } from './queries';

/** `?renews=` names a pass to follow on from. */
export function NewPassScreen() {
  const { t } = useTranslation();
  const { passPrice } = useSite();
  const { renews = '' } = useLocalSearchParams<{ renews?: string }>();
  const renewed = useQuery({ ...passQuery(renews), enabled: renews !== '' });
  if (!passPrice) {
    return (
      <Screen title={t('passes.new')}>
        <Notice kind="warning" message={t('errors.no_pass_price')} />
      </Screen>
    );
  }
  if (!renews) return <PassEditor price={passPrice} />;
  return (
    <LoadedScreen title={t('passes.new')} query={renewed}>
      {(pass) => <PassEditor price={passPrice} renewed={pass} />}
    </LoadedScreen>
  );
}
