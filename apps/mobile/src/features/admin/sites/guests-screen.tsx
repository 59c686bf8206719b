import { type Site, siteEndpoints, siteInput } from '@keystand/shared';
import { useQuery } from '@tanstack/react-query';
import { FormField } from '@/components/form-field';
import { Text } from '@/components/text';
import { PrivateLinkRow } from '@/features/private-links/private-link-row';
import { api } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useRecordForm } from '@/lib/use-record-form';
import { sitesQuery } from '../queries';
import { EditorScreen } from '../records/editor-screen';
import { RecordScreen } from '../records/loaded-screen';

const guestsForm = siteInput.pick({ pickupPoint: true });

export function GuestsScreen() {
  const { t } = useTranslation();
  return (
    <RecordScreen title={t('privateLinks.site.title')} query={useQuery(sitesQuery)}>
      {(site) => site && <GuestsEditor site={site} />}
    </RecordScreen>
  );
}

function GuestsEditor({ site }: { site: Site }) {
  const { t } = useTranslation();
  const { form, save } = useRecordForm({
    schema: guestsForm,
    record: site,
    valuesOf: (saved) => ({ pickupPoint: saved?.pickupPoint ?? '' }),
    update: (body, { id }) => api(siteEndpoints.update, { params: { id }, body }),
  });
  return (
    <EditorScreen title={t('privateLinks.site.title')} form={form} save={save}>
      <Text variant="overline" colour="muted">
        {site.name}
      </Text>
      <FormField
        control={form.control}
        name="pickupPoint"
        label={t('privateLinks.site.pickupPoint')}
        hint={t('privateLinks.site.pickupHint')}
      />
      <PrivateLinkRow kind="lobbyLink" id={site.id} name={site.name} />
    </EditorScreen>
  );
}
