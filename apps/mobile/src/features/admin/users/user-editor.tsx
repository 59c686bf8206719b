import { roles, type Site, type User, userEndpoints, userInput } from '@keystand/shared';
import { useState } from 'react';
import { Card } from '@/components/card';
import { Choices, MultiChoices } from '@/components/choices';
import { FormField } from '@/components/form-field';
import { ListRow } from '@/components/list-row';
import { ToggleRow } from '@/components/toggle-row';
import { DevicesSheet } from '@/features/security/devices-sheet';
import { ProofField, proofRefusals, typedProof } from '@/features/security/proof-field';
import { api, hasCode } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useUser } from '@/lib/session';
import { useRecordForm } from '@/lib/use-record-form';
import { EditorScreen, type WizardStep } from '../records/editor-screen';
import { onlyId } from '../records/only-id';
import { useFieldProps } from '../records/use-field-props';

const userForm = userInput.required({ siteIds: true, onDuty: true }).extend({ proof: typedProof });

interface UserEditorProps {
  user?: User;
  /** The site that a new user starts at. */
  siteId?: string;
  sites: Site[];
  step?: WizardStep<User>;
}

export function UserEditor({ user, sites, siteId = onlyId(sites), step }: UserEditorProps) {
  const { t } = useTranslation();
  const isSelf = useUser().id === user?.id;
  const [needsProof, setNeedsProof] = useState(user?.role === 'manager');
  const { form, save } = useRecordForm({
    schema: userForm,
    record: user,
    valuesOf: (saved) => ({
      name: saved?.name ?? '',
      email: saved?.email ?? '',
      phone: saved?.phone ?? '',
      role: saved?.role ?? 'driver',
      siteIds: saved?.siteIds ?? (siteId ? [siteId] : []),
      // The first car needs someone to park it.
      onDuty: step !== undefined,
      proof: {},
    }),
    create: ({ onDuty, proof, ...body }) =>
      api(userEndpoints.create, { body: { ...body, onDuty: onDuty && body.role === 'driver' } }),
    update: ({ proof, ...changes }, { id }) =>
      api(userEndpoints.update, { params: { id }, body: { ...changes, ...proof } }).catch(
        (error: unknown) => {
          // A former manager's address is guarded too.
          if (hasCode(error, 'proof_required')) setNeedsProof(true);
          throw error;
        },
      ),
    labels: { role: (value) => t(`terms.role.${value}`) },
  });
  const role = useFieldProps(form.control, 'role');
  const siteIds = useFieldProps(form.control, 'siteIds');
  const duty = useFieldProps(form.control, 'onDuty');
  const typedEmail = useFieldProps(form.control, 'email').value;
  const isNewEmail = typedEmail.trim().toLowerCase() !== user?.email;
  const [showsDevices, setShowsDevices] = useState(false);

  return (
    <EditorScreen
      title={t(user ? 'admin.users.edit' : 'admin.users.add')}
      form={form}
      step={step}
      save={save}
      {...(!user && { saveLabel: t('admin.users.invite'), savedMessage: t('admin.users.invited') })}
      fieldByCode={{ ...proofRefusals, email_in_use: 'email' }}
      removal={
        // Your own account is deleted in Settings, which first checks this phone's queue.
        user && !isSelf
          ? {
              label: t('admin.users.delete'),
              name: user.name,
              consequence: t('admin.users.deleteHint'),
              run: () => api(userEndpoints.remove, { params: { id: user.id } }),
            }
          : undefined
      }
    >
      <FormField
        control={form.control}
        name="name"
        label={t('admin.users.name')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormField
        control={form.control}
        name="email"
        label={t('admin.users.email')}
        hint={t(isSelf ? 'security.email.inSettings' : 'admin.users.emailHint')}
        readOnly={isSelf}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
      />
      {user && isNewEmail && needsProof && (
        <ProofField
          control={form.control}
          owner={user}
          pinLabel={t('security.proof.theirPin', { name: user.name })}
        />
      )}
      <FormField
        control={form.control}
        name="phone"
        label={t('admin.users.phone')}
        hint={t('common.optional')}
        inputMode="tel"
        autoComplete="off"
      />
      <Choices
        {...role}
        label={t('admin.users.role')}
        hint={t(`admin.users.roleHint.${role.value}`)}
        options={roles.map((value) => ({ value, label: t(`terms.role.${value}`) }))}
        segmented
      />
      {role.value !== 'manager' && sites.length > 0 && (
        <MultiChoices
          {...siteIds}
          label={t('admin.users.sites')}
          hint={siteIds.value.length === 0 ? t('admin.users.noSiteHint') : undefined}
          options={sites.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      {role.value === 'driver' && !user && (
        <Card divided>
          <ToggleRow {...duty} label={t('admin.users.onDuty')} hint={t('admin.users.onDutyHint')} />
        </Card>
      )}
      {user && (
        <Card divided>
          <ListRow
            icon="phone-portrait-outline"
            title={t('security.devices.title')}
            onPress={() => setShowsDevices(true)}
          />
        </Card>
      )}
      {user && showsDevices && <DevicesSheet userId={user.id} onClose={() => setShowsDevices(false)} />}
    </EditorScreen>
  );
}
