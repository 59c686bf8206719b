import { type Payee, pixKeyReadings } from '@keystand/shared';
import { useState } from 'react';
import { Choices } from '@/components/choices';
import { useTranslation } from '@/lib/i18n';

interface PixKeyQuestionProps {
  typed: string;
  stored: Payee | null;
  onAnswer: (key: string) => void;
}

/** Asks whether digits that could be either are a CPF or a mobile number. The answer rewrites the key. */
export function PixKeyQuestion({ typed, stored, onAnswer }: PixKeyQuestionProps) {
  const { t } = useTranslation();
  const [answered, setAnswered] = useState<ReturnType<typeof pixKeyReadings>>(null);
  const readings = answered && Object.values(answered).includes(typed) ? answered : pixKeyReadings(typed);
  if (!readings || (stored?.scheme === 'pix' && stored.key === typed.trim())) return null;
  return (
    <Choices
      label={t('payment.payee.whichKey')}
      options={(['cpf', 'mobile'] as const).map((kind) => ({
        value: readings[kind],
        label: t(`payment.payee.keyKinds.${kind}`),
      }))}
      value={typed}
      onChange={(key) => {
        setAnswered(readings);
        onAnswer(key);
      }}
      segmented
    />
  );
}
