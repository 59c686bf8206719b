import { isCorrectable, token as tokenInput } from '@keystand/shared';
import { useState } from 'react';
import { z } from 'zod';
import { Button } from '@/components/button';
import { FormField } from '@/components/form-field';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { TicketSheet } from '@/features/guest-ticket/ticket-sheet';
import { newId, useIsOnline } from '@/lib/api';
import { showRefusal, useZodForm } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { CommandSheet } from './command-sheet';
import { useSheetCommand, type VehicleSheetProps } from './use-sheet-command';

const replacementInput = z.object({
  token: z
    .string()
    .transform((typed) => typed.trim() || undefined)
    .pipe(tokenInput.optional()),
});

/** Ends a lost ticket's link, and then shows the new one. */
export function ReplaceTicketSheet(props: VehicleSheetProps) {
  const { vehicle } = props;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [ticketSecret] = useState(newId);
  const form = useZodForm(replacementInput, { token: '' });
  const command = useSheetCommand(props, 'correct', (error) =>
    showRefusal(form, error, { token_in_use: 'token' }),
  );
  const takesToken = isCorrectable(vehicle, 'token');
  const replace = form.handleSubmit(({ token }) =>
    command.send(vehicle, {
      action: 'correct',
      details: { ticketSecret, ...(takesToken && token ? { token } : {}) },
    }),
  );

  if (vehicle.ticketSecret === ticketSecret) return <TicketSheet open {...props} />;

  const title = t('vehicle.action.replace_ticket');
  return (
    <CommandSheet
      command={{ ...command, error: form.formState.errors.root?.message }}
      title={title}
      footer={<Button label={title} busy={command.busy} disabled={command.blocked} onPress={replace} />}
    >
      <Text variant="secondary" colour="muted">
        {t('noToken.replace.about')}
      </Text>
      {takesToken && (
        <FormField
          control={form.control}
          name="token"
          label={t('noToken.replace.token')}
          hint={t('noToken.replace.tokenHint')}
          autoCapitalize="characters"
          autoComplete="off"
        />
      )}
      {vehicle.employeeId !== null && <Notice message={t('noToken.replace.standing')} />}
      {!isOnline && (
        <Notice kind="warning" icon="cloud-offline-outline" message={t('noToken.replace.offline')} />
      )}
    </CommandSheet>
  );
}
