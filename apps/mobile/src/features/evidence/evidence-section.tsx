import {
  isErased,
  hasAccess,
  isOnBoard,
  type PhotoStage,
  type Role,
  type VehicleDetail,
} from '@keystand/shared';
import { useState } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/card';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { VehiclePhoto } from '@/components/vehicle-photo';
import { useSiteOf } from '@/features/vehicle/use-site-of';
import { useTranslation } from '@/lib/i18n';
import { useUser } from '@/lib/session';
import { useFormat } from '@/lib/use-format';
import { makeStyles } from '@/theme';
import { AddPhotoButton } from './add-photo-button';
import { Aftercare } from './aftercare';
import { captionPhotos } from './captions';
import { CustodyReportButton } from './custody-report-button';
import { PhotoGrid } from './photo-grid';
import { PhotoViewer } from './photo-viewer';

/** While a car is in-route, the desk still has it at the kerb and its driver has it at the bay. */
function stageNow({ state }: VehicleDetail, role: Role): PhotoStage {
  if (state === 'claimed' || (state === 'in_route' && role !== 'driver')) return 'claim';
  return state === 'in_route' || state === 'parked' ? 'parking' : 'handover';
}

export function EvidenceSection({ vehicle }: { vehicle: VehicleDetail }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { role } = useUser();
  const site = useSiteOf(vehicle);
  const photos = captionPhotos(vehicle, t, useFormat(site?.timezone).dateTime);
  const [viewed, setViewed] = useState<number | null>(null);

  return (
    <Section title={t('evidence.title')}>
      <Card>
        {photos.length === 0 && (
          <Text variant="secondary" colour="muted">
            {t(isErased(vehicle) ? 'vehicle.event.erase' : 'evidence.none')}
          </Text>
        )}
        <PhotoGrid>
          {photos.map(({ url, stage, byline }, index) => (
            <View key={url}>
              <Touchable
                aria-label={t('evidence.photo', { number: index + 1, count: photos.length })}
                onPress={() => setViewed(index)}
              >
                <VehiclePhoto url={url} style={styles.photo} />
              </Touchable>
              <Text variant="label">{stage}</Text>
              <Text variant="caption" colour="muted">
                {byline}
              </Text>
            </View>
          ))}
        </PhotoGrid>
        {vehicle.conditionNote !== null && (
          <View>
            <Text variant="caption" colour="muted">
              {t('claim.conditionNote')}
            </Text>
            <Text>{vehicle.conditionNote}</Text>
          </View>
        )}
        {vehicle.state === 'handed_over' && hasAccess(role, 'desk') ? (
          <Aftercare vehicle={vehicle} />
        ) : (
          isOnBoard(vehicle) && <AddPhotoButton vehicle={vehicle} stage={stageNow(vehicle, role)} />
        )}
        {site && hasAccess(role, 'desk') && <CustodyReportButton vehicleId={vehicle.id} site={site} />}
      </Card>
      <PhotoViewer photos={photos} index={viewed} onChange={setViewed} />
    </Section>
  );
}

const useStyles = makeStyles(({ space }) => ({ photo: { aspectRatio: 4 / 3, marginBottom: space.xxs } }));
