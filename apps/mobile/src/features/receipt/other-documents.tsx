import { documentPaper, standingSale, sumCharges, type TaxDocument } from '@keystand/shared';
import { useState } from 'react';
import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { PrintButtons } from '@/components/print-buttons';
import { Section } from '@/components/section';
import { Sheet } from '@/components/sheet';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/use-format';
import { ReceiptCard } from './receipt-card';

/** A stay's notes and vouchers, and any receipt that was replaced. Each opens to be printed. */
export function OtherDocuments({ documents }: { documents: TaxDocument[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [opened, setOpened] = useState<TaxDocument>();
  const others = documents.filter((document) => document !== standingSale(documents));
  if (others.length === 0) return null;

  const paper = opened && documentPaper(opened, format);
  const titleOf = ({ kind }: TaxDocument) => t(kind === 'receipt' ? 'tax.replaced' : `tax.kinds.${kind}`);
  return (
    <Section title={t('tax.others')}>
      <Card divided>
        {others.map((document) => (
          <ListRow
            key={document.number}
            icon="document-text-outline"
            title={titleOf(document)}
            subtitle={`${document.number} · ${format.money(Math.abs(sumCharges(document.lines).totalMinor) || document.refundedMinor)}`}
            onPress={() => setOpened(document)}
          />
        ))}
      </Card>
      {paper && (
        <Sheet
          open
          title={titleOf(opened)}
          onClose={() => setOpened(undefined)}
          footer={<PrintButtons paper={paper} timezone={opened.seller.timezone} />}
        >
          <ReceiptCard paper={paper} />
        </Sheet>
      )}
    </Section>
  );
}
