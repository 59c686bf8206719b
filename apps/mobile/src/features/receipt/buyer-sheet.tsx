import {
  buyerInputFor,
  sellerOf,
  type Site,
  standingSale,
  taxEndpoints,
  taxTerms,
  type VehicleDetail,
} from '@keystand/shared';
import { useFormState } from 'react-hook-form';
import { Button } from '@/components/button';
import { FormField } from '@/components/form-field';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { api, useIsOnline } from '@/lib/api';
import { reloadOpenDetails } from '@/lib/board';
import { showRefusal, useZodForm } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { useProfile } from '@/lib/session';
import { toast } from '@/lib/toast';

interface BuyerSheetProps {
  vehicle: VehicleDetail;
  site: Site;
  onClose: () => void;
}

export function BuyerSheet({ vehicle, site, onClose }: BuyerSheetProps) {
  const { t } = useTranslation();
  const online = useIsOnline();
  const seller = sellerOf({ site, organisation: useProfile().organisation });
  const receipt = standingSale(vehicle.documents);
  const form = useZodForm(buyerInputFor(seller), {
    name: receipt?.buyer?.name ?? vehicle.employeeCompany ?? '',
    taxId: receipt?.buyer?.taxId ?? '',
    address: receipt?.buyer?.address ?? '',
  });
  const { control } = form;
  const { errors, isDirty, isSubmitting } = useFormState({ control });
  const obstacle = (!online && t('tax.buyer.offline')) || (!receipt && t('tax.buyer.unsent')) || null;

  const submit = form.handleSubmit(async (body) => {
    try {
      const documents = await api(taxEndpoints.nameBuyer, { params: { id: vehicle.id }, body });
      await reloadOpenDetails();
      toast(t('tax.buyer.done', { number: standingSale(documents)?.number }));
      onClose();
    } catch (error) {
      showRefusal(form, error);
    }
  });

  return (
    <Sheet
      open
      dirty={isDirty}
      title={t('tax.buyer.title')}
      onClose={onClose}
      footer={
        <>
          <Notice kind={obstacle ? 'warning' : 'error'} message={obstacle ?? errors.root?.message} />
          <Button label={t('tax.buyer.confirm')} busy={isSubmitting} disabled={!!obstacle} onPress={submit} />
        </>
      }
    >
      <FormField control={control} name="name" label={t('tax.buyer.name')} autoCapitalize="words" />
      <FormField
        control={control}
        name="taxId"
        label={taxTerms(seller, t).taxId}
        autoCapitalize="characters"
      />
      <FormField control={control} name="address" label={t('tax.address')} autoCapitalize="words" />
      <Notice message={receipt && t('tax.buyer.hint', { number: receipt.number })} />
    </Sheet>
  );
}
