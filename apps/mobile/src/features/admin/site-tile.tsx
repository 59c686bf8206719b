import type { Site } from '@keystand/shared';
import { type ComponentProps, useState } from 'react';
import { PickerSheet } from '@/components/picker-sheet';
import { Tile } from '@/components/tile';
import { useTranslation } from '@/lib/i18n';

interface SiteTileProps extends Omit<ComponentProps<typeof Tile>, 'onPress'> {
  sites: Site[] | null | undefined;
  onOpen: (siteId: string) => void;
}

/** Leads to something that each site has its own of, and asks which site only where there are several. */
export function SiteTile({ sites, onOpen, ...tile }: SiteTileProps) {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const [first, second] = sites ?? [];
  if (!sites || !first) return null;
  return (
    <>
      <Tile {...tile} onPress={() => (second ? setAsking(true) : onOpen(first.id))} />
      <PickerSheet
        open={isAsking}
        onClose={() => setAsking(false)}
        title={t('admin.whichSite')}
        options={sites.map(({ id, name }) => ({ value: id, label: name }))}
        value={undefined}
        onChange={onOpen}
      />
    </>
  );
}
