import { isAssignable, isOnBoard } from '@keystand/shared';
import { router } from 'expo-router';
import { type ComponentType, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { Loading } from '@/components/loading';
import { Notice } from '@/components/notice';
import { TapShield } from '@/components/tap-shield';
import { EvidenceSection } from '@/features/evidence/evidence-section';
import { useBill } from '@/features/payment/use-bill';
import { SightingNotice } from '@/features/vehicle-steps/sighting-notice';
import { StepButton } from '@/features/vehicle-steps/step-button';
import { rankSteps, stepsFor } from '@/features/vehicle-steps/steps';
import { useSteps } from '@/features/vehicle-steps/use-steps';
import { ReportShown } from '@/features/vehicle/shown-jobs';
import { useSuggestedDriver } from '@/features/vehicle/use-driver-names';
import { hasCode } from '@/lib/api';
import { useOwnDuty, useVehicleDetail } from '@/lib/board';
import { useTranslation } from '@/lib/i18n';
import { useActiveSite, useUser } from '@/lib/session';
import { makeStyles } from '@/theme';
import { DetailsSection } from './details-section';
import { FeeSection } from './fee-section';
import { GuestPromise } from './guest-promise';
import { LinkedStays } from './linked-stays';
import { MoreSteps } from './more-steps';
import { SummaryCard } from './summary-card';
import { Timeline, type TimelineProps } from './timeline';

export interface FrameProps {
  footer?: ReactNode;
  children: ReactNode;
}

/** What holds the detail: a screen of its own, or the pane beside Home's list. */
type Frame = ComponentType<FrameProps>;

export function VehicleDetail({ id, Frame }: { id: string; Frame: Frame }) {
  const { t } = useTranslation();
  const { vehicle, ...load } = useVehicleDetail(id);
  if (vehicle) return <LoadedDetail vehicle={vehicle} {...load} Frame={Frame} />;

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

function LoadedDetail({ vehicle, Frame, ...load }: TimelineProps & { Frame: Frame }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const user = useUser();
  const duty = useOwnDuty();
  const { start, sheet } = useSteps();
  const driver = useSuggestedDriver();
  const pricing = useBill(vehicle);
  const { bill, pricedAt, now } = pricing;
  // The drivers and zones at hand are the active site's, so another site's open vehicle is only shown.
  const elsewhere = useActiveSite()?.id !== vehicle.siteId && isOnBoard(vehicle);
  const steps = stepsFor(user, vehicle, bill.owedMinor > 0).filter(
    (step) => !elsewhere || step === 'receipt',
  );
  const { main, beside, rare } = rankSteps(steps.filter((step) => step !== 'send' || driver));
  const sendLabel = t(bill.owedMinor > 0 ? 'checkOut.step.sendAndCollect' : 'checkOut.step.sendFor', {
    driver: driver?.callName,
    token: vehicle.token,
  });
  const [openedAtVersion] = useState(vehicle.version);

  const footer = main && (
    <View style={styles.footer}>
      {rare.length > 0 && <MoreSteps steps={rare} onPick={(step) => start(step, vehicle)} />}
      <StepButton
        step={main}
        label={main === 'send' ? sendLabel : undefined}
        disabled={main === 'take' && !isAssignable(duty)}
        onPress={() => start(main, vehicle, pricedAt, driver)}
        style={styles.main}
      />
      {vehicle.version !== openedAtVersion && <TapShield key={main} />}
    </View>
  );
  return (
    <>
      <Frame footer={footer}>
        <View style={styles.columns}>
          <View style={styles.column}>
            <SummaryCard
              vehicle={vehicle}
              driver={vehicle.people[vehicle.driverId ?? '']}
              bill={bill}
              now={now}
            />
            <SightingNotice vehicle={vehicle} />
            <GuestPromise vehicle={vehicle} />
            {user.role !== 'driver' && <LinkedStays vehicle={vehicle} />}
            {elsewhere && <Notice message={t('vehicle.elsewhere')} />}
            {beside.length > 0 && (
              <View style={styles.steps}>
                {beside.map((step) => (
                  <StepButton
                    key={step}
                    compact
                    variant="secondary"
                    step={step}
                    onPress={() => start(step, vehicle)}
                    style={styles.step}
                  />
                ))}
                <TapShield key={beside.join()} />
              </View>
            )}
            <FeeSection vehicle={vehicle} pricing={pricing} />
          </View>
          <View style={styles.column}>
            <DetailsSection vehicle={vehicle} />
            <EvidenceSection vehicle={vehicle} />
            <Timeline vehicle={vehicle} {...load} />
          </View>
        </View>
      </Frame>
      {user.role === 'driver' && <ReportShown vehicle={vehicle} />}
      {sheet}
    </>
  );
}

const useStyles = makeStyles(({ space, textScale }) => ({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 360 * textScale, gap: space.md },
  footer: { flexDirection: 'row', gap: space.xs },
  main: { flex: 1 },
  steps: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  step: { flexGrow: 1, flexBasis: '45%', minHeight: 48, paddingHorizontal: space.xs },
}));
