import { useQuery } from '@tanstack/react-query';
import { useTranslation } from '@/lib/i18n';
import { tariffsQuery } from '../queries';
import { ListScreen } from '../records/list-screen';
import { RecordScreen } from '../records/loaded-screen';
import { sections } from '../sections';
import { TariffEditor } from './tariff-editor';
import { useTariffSummary } from './use-tariff-summary';

export function TariffsScreen() {
  const summarise = useTariffSummary();
  return (
    <ListScreen
      section="tariffs"
      query={useQuery(tariffsQuery)}
      toRow={(tariff) => ({
        ...sections.tariffs,
        id: tariff.id,
        title: tariff.name,
        subtitle: summarise(tariff),
      })}
    />
  );
}

export function TariffScreen() {
  const { t } = useTranslation();
  return (
    <RecordScreen title={t('admin.tariffs.edit')} query={useQuery(tariffsQuery)}>
      {(tariff) => <TariffEditor tariff={tariff} />}
    </RecordScreen>
  );
}
