import {
  buyerInputFor,
  sellerOf,
  type Site,
  standingSale,
  taxEndpoints,
  taxTerms,
  type VehicleDetail,
} from '@keystand/shared';
import { FormField } from '@/components/form-field';
import { FormSheet } from '@/components/form-sheet';
import { Notice } from '@/components/notice';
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
  const obstacle = (!online && t('tax.buyer.offline')) || (!receipt && t('tax.buyer.unsent'));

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
    <FormSheet
      control={control}
      title={t('tax.buyer.title')}
      submitLabel={t('tax.buyer.confirm')}
      obstacle={obstacle}
      onSubmit={submit}
      onClose={onClose}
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
    </FormSheet>
  );
}
