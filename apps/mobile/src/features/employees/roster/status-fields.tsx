import type { RosterPreview } from '@keystand/shared';
import { Choices } from '@/components/choices';
import { Section } from '@/components/section';
import { useTranslation } from '@/lib/i18n';

interface StatusFieldsProps {
  statuses: RosterPreview['statuses'];
  said: Record<string, boolean> | undefined;
  onChange: (said: Record<string, boolean>) => void;
}

export function StatusFields({ statuses, said = {}, onChange }: StatusFieldsProps) {
  const { t } = useTranslation();
  const answers = new Map(Object.entries(said));
  if (statuses.length === 0) return null;
  return (
    <Section title={t('roster.status.question')}>
      {statuses.map(({ value, rows: count, suggested }) => {
        const isActive = answers.get(value) ?? suggested;
        return (
          <Choices
            key={value}
            segmented
            label={value ? t('roster.status.value', { value, count }) : t('roster.status.blank', { count })}
            hint={isActive === null ? t('roster.status.unclear') : undefined}
            options={[
              { value: 'true', label: t('roster.status.active') },
              { value: 'false', label: t('roster.status.inactive') },
            ]}
            value={String(isActive)}
            onChange={(answer) => onChange({ ...said, [value]: answer === 'true' })}
          />
        );
      })}
    </Section>
  );
}
