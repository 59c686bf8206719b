import { coverText, visitorSponsor } from '@keystand/shared';
import { useTranslation } from '@/lib/i18n';
import { useSession, useUser } from '@/lib/session';
import { useFormat } from '@/lib/use-format';

/** The tenants that this user may bill a site's visitor to, as a picker's options. */
export function useSponsors(siteId: string) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { role } = useUser();
  const tenants = useSession(({ sites }) => sites?.find(({ id }) => id === siteId)?.tenants) ?? [];
  return tenants
    .flatMap((tenant) => visitorSponsor(tenant, role) ?? [])
    .map((sponsor) => ({
      sponsor,
      value: sponsor.tenantId,
      label: sponsor.tenantName,
      subtitle: coverText(sponsor.cover, t, money),
    }));
}
