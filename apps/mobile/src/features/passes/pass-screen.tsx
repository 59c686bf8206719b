import {
  documentPaper,
  ERASED_PLATE,
  MINUTE_MS,
  paperRow,
  type PassDetail,
  standingSale,
} from '@keystand/shared';
import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Pill } from '@/components/pill';
import { PrintButtons } from '@/components/print-buttons';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { ValueRow } from '@/components/value-row';
import { LoadedScreen } from '@/features/admin/records/loaded-screen';
import { OtherDocuments } from '@/features/receipt/other-documents';
import { ReceiptCard } from '@/features/receipt/receipt-card';
import { useNow } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useSite, useUser } from '@/lib/session';
import { useFormat } from '@/lib/use-format';
import { EndSheet } from './end-sheet';
import { passQuery } from './queries';
import { holderOf, lastDayOf, standingOf } from './standing';

export function PassScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <LoadedScreen title={t('passes.pass')} query={useQuery(passQuery(id))}>
      {(pass) => <PassPage pass={pass} />}
    </LoadedScreen>
  );
}

function PassPage({ pass }: { pass: PassDetail }) {
  const { t } = useTranslation();
  const { day, money } = useFormat();
  const site = useSite();
  const { role } = useUser();
  const { state, tone } = standingOf(pass, useNow(MINUTE_MS));
  const [isEnding, setEnding] = useState(false);
  const hasHolder = !pass.stoppedOn && pass.plate !== ERASED_PLATE;
  const canRenew =
    pass.siteId === site.id && site.passPrice && hasHolder && (!pass.tenantId || role === 'manager');
  const renew = () => router.push(`/passes/new?renews=${pass.id}`);

  return (
    <Screen
      title={t('passes.pass')}
      shielded
      footer={
        canRenew && (
          <Button variant="secondary" icon="refresh-outline" label={t('passes.renew')} onPress={renew} />
        )
      }
    >
      <Card>
        <Pill tone={tone} icon="id-card-outline" label={t(`passes.state.${state}`)} />
        <Text variant="title">{holderOf(pass)}</Text>
        {!!pass.employeeCompany && <ValueRow label={t('reports.company')} value={pass.employeeCompany} />}
        {state !== 'cancelled' && (
          <>
            <ValueRow label={t('passes.firstDay')} value={day(pass.firstDay)} />
            <ValueRow label={t('passes.lastDay')} value={day(lastDayOf(pass))} />
          </>
        )}
        <ValueRow label={t('passes.price.monthly')} value={money(pass.monthlyMinor)} />
        {!!pass.tenantName && <ValueRow label={t('passes.billedTo')} value={pass.tenantName} />}
      </Card>
      <Notice
        kind="warning"
        message={lastDayOf(pass) < pass.lastDay ? t('passes.stopped', { day: day(lastDayOf(pass)) }) : null}
      />
      <SaleReceipt pass={pass} />
      <OtherDocuments documents={pass.documents} />
      {pass.lastDay >= pass.firstDay && (
        <Card divided>
          <ListRow
            icon="stop-circle-outline"
            tone="danger"
            title={t('passes.end.title')}
            onPress={() => setEnding(true)}
          />
        </Card>
      )}
      {isEnding && <EndSheet pass={pass} onClose={() => setEnding(false)} />}
    </Screen>
  );
}

/** The tax document names nobody, so the holder and the payment are set around it. */
function SaleReceipt({ pass }: { pass: PassDetail }) {
  const { t } = useTranslation();
  const format = useFormat();
  const receipt = standingSale(pass.documents);
  const [payment] = pass.ledger.movements;
  if (!receipt || !payment) return null;

  const { groups, ...heading } = documentPaper(receipt, format);
  const sale = [
    ...paperRow(t(pass.plate ? 'receipt.plate' : 'terms.customerType.employee'), holderOf(pass)),
    ...paperRow(t(`receipt.paidBy.${payment.method}`), format.money(payment.amountMinor)),
    ...paperRow(t('receipt.slip'), payment.providerRef),
  ];
  const paper = { ...heading, groups: [...groups, sale] };
  return (
    <>
      <ReceiptCard paper={paper} />
      <PrintButtons paper={paper} timezone={receipt.seller.timezone} />
    </>
  );
}
