import { isAssignable, type Vehicle } from '@keystand/shared';
import { router } from 'expo-router';
import { createContext, memo, use, useDeferredValue, type ComponentType, type ReactNode } from 'react';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { Loading } from '@/components/loading';
import { Notice } from '@/components/notice';
import { View } from '@/components/view';
import { useOwnDuty } from '@/features/drivers/use-own-duty';
import { EvidenceSection } from '@/features/evidence/evidence-section';
import { useBill } from '@/features/payment/use-bill';
import { hasCode } from '@/lib/api';
import { useVehicle, useVehicleDetail } from '@/lib/board';
import { useTranslation } from '@/lib/i18n';
import { useActiveSite, useUser } from '@/lib/session';
import { makeStyles } from '@/theme';
import { DetailsSection } from './details-section';
import { FeeSection } from './fee-section';
import { StepButton } from './step-button';
import { stepsFor } from './steps';
import { SummaryCard } from './summary-card';
import { Timeline, type TimelineProps } from './timeline';
import { useSteps } from './use-steps';

export interface FrameProps {
  footer?: ReactNode;
  children: ReactNode;
}

/** What holds the detail: a screen of its own, or the pane beside Home's list. */
type Frame = ComponentType<FrameProps>;

/** The timeline changes several times as one step is sent, so it reaches the record past the rest of the screen. */
const StayContext = createContext<TimelineProps | null>(null);

export function VehicleDetail({ id, Frame }: { id: string; Frame: Frame }) {
  const { t } = useTranslation();
  const { vehicle, ...load } = useVehicleDetail(id);
  const onBoard = useVehicle(id);
  if (vehicle) {
    return (
      <StayContext value={{ vehicle, ...load }}>
        <LoadedDetail
          vehicle={onBoard ?? vehicle}
          driver={vehicle.people[vehicle.driverId ?? '']}
          Frame={Frame}
        />
      </StayContext>
    );
  }
  return (
    <Frame>
      {hasCode(load.error, 'not_found', 'forbidden', 'invalid') ? (
        <EmptyState
          icon="car-outline"
          title={t('vehicle.gone')}
          hint={t('vehicle.goneHint')}
          action={<Button label={t('vehicle.home')} onPress={() => router.dismissTo('/')} />}
        />
      ) : load.error ? (
        <ErrorState error={load.error} onRetry={load.retry} />
      ) : (
        <Loading />
      )}
    </Frame>
  );
}

const StayRecord = memo(function StayRecord(stay: TimelineProps) {
  return (
    <>
      <DetailsSection vehicle={stay.vehicle} />
      <EvidenceSection vehicle={stay.vehicle} />
      <Timeline {...stay} />
    </>
  );
});

/** On a phone the record is below the fold, so the summary and the buttons do not wait for it. */
function DeferredRecord() {
  const stay = useDeferredValue(use(StayContext), null);
  return stay && <StayRecord {...stay} />;
}

interface LoadedDetailProps {
  vehicle: Vehicle;
  driver: string | undefined;
  Frame: Frame;
}

const LoadedDetail = memo(function LoadedDetail({ vehicle, driver, Frame }: LoadedDetailProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const user = useUser();
  const duty = useOwnDuty();
  const { start, sheet } = useSteps();
  const { bill, pricedAt } = useBill(vehicle);
  // The drivers and zones at hand are the active site's, so another site's open vehicle is only shown.
  const elsewhere = useActiveSite()?.id !== vehicle.siteId && vehicle.state !== 'handed_over';
  const [main, ...others] = elsewhere ? [] : stepsFor(user, vehicle, bill.owedMinor > 0);

  const footer = main && (
    <StepButton
      step={main}
      disabled={main === 'take' && !isAssignable(duty)}
      onPress={() => start(main, vehicle, pricedAt)}
    />
  );
  return (
    <>
      <Frame footer={footer}>
        <View style={styles.columns}>
          <View style={styles.column}>
            <SummaryCard vehicle={vehicle} driver={driver} bill={bill} now={pricedAt} />
            {elsewhere && <Notice message={t('vehicle.elsewhere')} />}
            {others.length > 0 && (
              <View style={styles.steps}>
                {others.map((step) => (
                  <StepButton
                    key={step}
                    compact
                    variant="secondary"
                    step={step}
                    onPress={() => start(step, vehicle)}
                    style={styles.step}
                  />
                ))}
              </View>
            )}
            <FeeSection vehicle={vehicle} bill={bill} />
          </View>
          <View style={styles.column}>
            <DeferredRecord />
          </View>
        </View>
      </Frame>
      {sheet}
    </>
  );
});

const useStyles = makeStyles(({ space, textScale }) => ({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 360 * textScale, gap: space.md },
  steps: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  step: { flexGrow: 1, flexBasis: '45%', minHeight: 48, paddingHorizontal: space.xs },
}));
