import type { OpenState } from '@keystand/shared';
import { router } from 'expo-router';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import type { IconName } from '@/components/icon';
import { useBoard } from '@/lib/board';
import { useTranslation } from '@/lib/i18n';
import { useStand } from '@/lib/session';
import { stageTones } from '@/theme';

const stageIcons: Record<OpenState, IconName> = {
  claimed: 'key-outline',
  in_route: 'navigate-outline',
  parked: 'location-outline',
  release_requested: 'notifications-outline',
};

interface EmptyBoardProps {
  /** The open tab, or none during a search. */
  stage: OpenState | undefined;
}

/** Says why the list is empty: the search, the site, the service or just this stage. */
export function EmptyBoard({ stage }: EmptyBoardProps) {
  const { t } = useTranslation();
  const { service } = useStand();
  const open = useBoard().vehicles;

  if (!stage) {
    return (
      <EmptyState
        icon="search-outline"
        tone="neutral"
        title={t('board.noMatch')}
        hint={t('board.noMatchHint')}
        action={
          <Button
            variant="secondary"
            label={t('board.openHistory')}
            onPress={() => router.push('/history')}
          />
        }
      />
    );
  }
  if (open.length === 0) {
    return <EmptyState icon="car-sport-outline" title={t('board.empty')} hint={t('board.emptyHint')} />;
  }
  if (!open.some(({ serviceId }) => serviceId === service.id)) {
    const hint = t('board.elsewhere', { count: open.length });
    return <EmptyState icon="car-sport-outline" title={t('board.emptyService')} hint={hint} />;
  }
  return (
    <EmptyState
      icon={stageIcons[stage]}
      tone={stageTones[stage]}
      title={t(`board.emptyStage.${stage}`)}
      hint={t(`board.emptyStageHint.${stage}`)}
    />
  );
}
