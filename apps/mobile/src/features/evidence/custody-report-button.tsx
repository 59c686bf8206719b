import { type Site, vehicleEndpoints } from '@keystand/shared';
import { useMutation } from '@tanstack/react-query';
import { Button } from '@/components/button';
import { api, ApiError, errorText, serverNow } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { linkPhoto } from '@/lib/photos';
import { printHtml } from '@/lib/print';
import { useIsPending } from '@/lib/queue';
import { useProfile } from '@/lib/session';
import { toast } from '@/lib/toast';
import { custodyReportHtml } from './custody-report';
import { jpegDataUrl } from './jpeg';

async function embed(url: string) {
  const link = await linkPhoto(url, 'full');
  if (!link) throw new ApiError('photos_unavailable');
  return [url, await jpegDataUrl(link.uri).finally(link.release)] as const;
}

/** The report is evidence, so it is made from the server's record and only when that is whole. */
export function CustodyReportButton({ vehicleId, site }: { vehicleId: string; site: Site }) {
  const { t, language, locale } = useTranslation();
  const { organisation } = useProfile();
  const isUnsynced = useIsPending(vehicleId);
  const print = useMutation({
    async mutationFn() {
      const vehicle = await api(vehicleEndpoints.read, { params: { id: vehicleId } });
      const images = Object.fromEntries(await Promise.all(vehicle.photoUrls.map(embed)));
      await printHtml(
        custodyReportHtml({ vehicle, images, organisation, site, language, locale, printedAt: serverNow() }),
      );
    },
    onError: (error) => toast(errorText(error), 'error'),
  });

  return (
    <Button
      compact
      variant="secondary"
      icon="print-outline"
      label={t('evidence.report.title')}
      busy={print.isPending}
      onPress={() => (isUnsynced ? toast(t('evidence.report.unsynced'), 'info') : print.mutate())}
    />
  );
}
