import { useTranslation } from '@/lib/i18n';
import type { QueueEntry } from '@/lib/queue/entry';
import { StepRow } from './step-row';
import { useStepText } from './use-step-text';

const looks = {
  refused: { name: 'alert-circle-outline', colour: 'warning' },
  held: { name: 'time-outline', colour: 'muted' },
  moot: { name: 'remove-circle-outline', colour: 'muted' },
} as const;

export function BlockedStep({ entry, isMoot }: { entry: QueueEntry; isMoot: boolean }) {
  const { t } = useTranslation();
  const stepText = useStepText();
  const status = isMoot ? 'moot' : entry.refusal ? 'refused' : 'held';
  return (
    <StepRow
      icon={looks[status]}
      title={stepText(entry.step)}
      at={entry.occurredAt}
      note={t(`sync.status.${status}`)}
    />
  );
}
