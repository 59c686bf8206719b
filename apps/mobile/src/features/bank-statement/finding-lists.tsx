import {
  type BankStatementPayment,
  type BankStatementPreview,
  type BankStatementRow,
  formatMoment,
} from '@keystand/shared';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { ToggleRow } from '@/components/toggle-row';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { useFormat } from '@/lib/use-format';

const SHOWN_AT_FIRST = 5;
const SHOWN_NEXT = 50;

interface ListProps<Item> {
  title: string;
  hint: string;
  items: Item[];
  count?: number;
  action?: ReactNode;
  children: (item: Item) => ReactNode;
}

function List<Item>({ title, hint, items, count = items.length, action, children }: ListProps<Item>) {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  if (items.length === 0) return null;
  return (
    <Section title={`${title} (${count.toLocaleString(locale)})`} hint={hint}>
      {action}
      <Card divided>{items.slice(0, shown).map(children)}</Card>
      {shown < items.length && (
        <Button
          compact
          variant="secondary"
          label={t('bankStatement.showMore')}
          onPress={() => setShown(shown + SHOWN_NEXT)}
        />
      )}
    </Section>
  );
}

function useWords({ sites }: BankStatementPreview) {
  const { t } = useTranslation();
  const { money, day, locale, timeZone } = useFormat();
  return {
    money,
    car: ({ token, plate }: BankStatementPayment) => t('review.vehicle', { token, plate }),
    deposit: (row: BankStatementRow) => joined([money(row.amountMinor), day(row.day)]),
    entered({ siteId, amountMinor, at, providerRef }: BankStatementPayment) {
      const site = sites.find(({ id }) => id === siteId);
      const moment = formatMoment(at, site?.timezone ?? timeZone, locale, 'dayAndTime');
      return joined([money(amountMinor), moment, sites.length > 1 && site?.name, providerRef]);
    },
  };
}

export function Corrections({ preview }: { preview: BankStatementPreview }) {
  const { t } = useTranslation();
  const { money, car, deposit } = useWords(preview);
  return (
    <List
      title={t('bankStatement.count.corrections')}
      hint={t('bankStatement.correctionsHint')}
      items={preview.corrections}
    >
      {({ row, payment, transfer }) => {
        const before = t(`bankStatement.${transfer.paymentId ? 'otherAmount' : 'unconfirmed'}`, {
          amount: money(payment.amountMinor),
        });
        return <ListRow key={row.row} title={car(payment)} subtitle={`${deposit(row)}\n${before}`} />;
      }}
    </List>
  );
}

interface SuggestionsProps {
  preview: BankStatementPreview;
  /** Row numbers. */
  accepted: Set<number>;
  onChange: (accepted: number[]) => void;
}

export function Suggestions({ preview, accepted, onChange }: SuggestionsProps) {
  const { t } = useTranslation();
  const { car, deposit, entered } = useWords(preview);
  const byAmount = preview.suggestions.flatMap(({ doubt, row }) =>
    doubt === 'amount' && !accepted.has(row.row) ? row.row : [],
  );
  return (
    <List
      title={t('bankStatement.count.suggestions')}
      hint={t('bankStatement.suggestionsHint')}
      items={preview.suggestions}
      action={
        byAmount.length > 1 && (
          <Button
            compact
            variant="secondary"
            icon="checkmark-done-outline"
            label={t('bankStatement.acceptAll')}
            onPress={() => onChange([...accepted, ...byAmount])}
          />
        )
      }
    >
      {({ row, payment, doubt }) => (
        <ToggleRow
          key={row.row}
          label={car(payment)}
          hint={[
            t(`bankStatement.doubt.${doubt}`),
            t('bankStatement.atDesk', { entry: entered(payment) }),
            t('bankStatement.atBank', { entry: joined([deposit(row), row.text]) }),
          ].join('\n')}
          value={accepted.has(row.row)}
          onChange={(isOn) =>
            onChange(isOn ? [...accepted, row.row] : [...accepted].filter((other) => other !== row.row))
          }
        />
      )}
    </List>
  );
}

/** What is left on either side, and the rows that could not be read. */
export function Remainder({ preview }: { preview: BankStatementPreview }) {
  const { t } = useTranslation();
  const { car, deposit, entered } = useWords(preview);
  const depositRow = (row: BankStatementRow) => (
    <ListRow key={row.row} title={deposit(row)} subtitle={row.text} />
  );
  return (
    <>
      <List
        title={t('bankStatement.count.problems')}
        hint={t('bankStatement.problemsHint')}
        items={preview.problems}
      >
        {({ row, cause }) => <ListRow key={row} title={t('tableFile.rowNumber', { row })} subtitle={cause} />}
      </List>
      <List title={t('bankStatement.missing')} hint={t('bankStatement.missingHint')} items={preview.missing}>
        {(payment) => <ListRow key={payment.id} title={car(payment)} subtitle={entered(payment)} />}
      </List>
      <List title={t('bankStatement.strays')} hint={t('bankStatement.straysHint')} items={preview.strays}>
        {({ row }) => depositRow(row)}
      </List>
      <List
        title={t('bankStatement.others')}
        hint={t('bankStatement.othersHint')}
        items={preview.others}
        count={preview.counts.others}
      >
        {depositRow}
      </List>
    </>
  );
}
