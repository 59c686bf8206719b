import { useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/icon-button';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { QueryView } from '@/components/query-view';
import { Sheet } from '@/components/sheet';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { usePastChecks } from './use-past-checks';

export function EarlierChecks() {
  const { t } = useTranslation();
  const { query, describe } = usePastChecks();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="time-outline" label={t('keys.earlier')} onPress={() => setOpen(true)} />
      <Sheet open={open} title={t('keys.earlier')} onClose={() => setOpen(false)}>
        <QueryView query={query}>
          {(checks) => (
            <View>
              {checks.length === 0 && <Notice message={t('keys.never')} />}
              {checks.map((check) => {
                const { moment, name, result } = describe(check);
                return (
                  <ListRow
                    key={check.id}
                    icon="key-outline"
                    tone={check.missing + check.extra > 0 ? 'warning' : 'success'}
                    title={moment}
                    subtitle={joined([name, result])}
                  />
                );
              })}
            </View>
          )}
        </QueryView>
      </Sheet>
    </>
  );
}
