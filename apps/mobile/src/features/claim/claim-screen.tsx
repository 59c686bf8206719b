import type { Vehicle } from '@keystand/shared';
import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { LastTicket } from '@/features/guest-ticket/last-ticket';
import { offerTicket } from '@/features/guest-ticket/ticket-offer';
import { goBack } from '@/lib/go-back';
import { useTranslation } from '@/lib/i18n';
import { useStand } from '@/lib/session';
import { ClaimEditor } from './claim-editor';
import { type Draft, readDraft, removeDraft, useDraftKey } from './draft';
import { refreshKnownCars } from './known-cars';
import type { AfterSave } from './use-save-claim';

export function ClaimScreen() {
  const { t } = useTranslation();
  const { site } = useStand();
  const draftKey = useDraftKey();

  if (site.active) return <RunOfClaims key={draftKey} draftKey={draftKey} />;
  return (
    <Screen title={t('claim.title')}>
      <EmptyState
        icon="pause-circle-outline"
        tone="warning"
        title={t('errors.site_inactive')}
        hint={t('claim.inactiveHint')}
      />
    </Screen>
  );
}

/** One form after another, for as long as the supervisor chooses "Save and next". */
function RunOfClaims({ draftKey }: { draftKey: string }) {
  const navigation = useNavigation();
  const [round, setRound] = useState<{ number: number; draft?: Draft }>({ number: 0 });
  const [lastSaved, setLastSaved] = useState<Vehicle>();
  useEffect(() => void refreshKnownCars(), [lastSaved]);
  // There is seldom a draft, so a blank form does not wait for the answer.
  useEffect(
    () => void readDraft(draftKey).then((draft) => draft && setRound({ number: -1, draft })),
    [draftKey],
  );

  function startNext() {
    void removeDraft(draftKey);
    setRound({ number: round.number + 1 });
  }

  function finish(vehicle: Vehicle, then: AfterSave) {
    if (then === 'next') {
      setLastSaved(vehicle);
      return startNext();
    }
    void removeDraft(draftKey);
    offerTicket(vehicle.id);
    // The supervisor may have left while a slow server was answering.
    if (navigation.isFocused()) goBack();
  }

  return (
    <ClaimEditor key={round.number} draft={round.draft} onSaved={finish} onDiscarded={startNext}>
      {lastSaved && <LastTicket vehicle={lastSaved} />}
    </ClaimEditor>
  );
}
