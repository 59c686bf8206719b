import { MAX_EXTRA_KEYS, searchVehicles } from '@keystand/shared';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Chip } from '@/components/chip';
import { IconButton } from '@/components/icon-button';
import { LoadedBoard } from '@/components/loaded-board';
import { ProgressBar } from '@/components/progress-bar';
import { Screen } from '@/components/screen';
import { SearchField } from '@/components/search-field';
import { Text } from '@/components/text';
import { useBoard } from '@/lib/board';
import { confirm } from '@/lib/confirm';
import { goBack } from '@/lib/go-back';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { useStand } from '@/lib/session';
import { toast } from '@/lib/toast';
import { makeStyles } from '@/theme';
import { EarlierChecks } from './earlier-checks';
import { ExtraKeySheet } from './extra-key-sheet';
import { KeyGrid } from './key-grid';
import { keyText } from './key-text';
import { usePastChecks } from './use-past-checks';
import { useRack } from './use-rack';

const KEYS_NAMED = 6;

export function KeyCheckScreen() {
  return <SiteKeyCheck key={useStand().site.id} />;
}

function SiteKeyCheck() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { vehicles, status } = useBoard();
  const { keys, here, ticked, missing, extra, ...rack } = useRack(vehicles);
  const { lastChecked } = usePastChecks();
  const [search, setSearch] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const [isFinished, setIsFinished] = useState(false);
  // Keys ticked while the filter is on stay in view, so that none moves.
  const [hidden, setHidden] = useState<ReadonlySet<string>>();
  const shown = searchVehicles(keys, search) ?? keys.filter(({ id }) => !hidden?.has(id));
  const done = keys.filter(({ id }) => ticked.has(id)).length;
  const total = done + missing.length;

  const confirmMissing = () =>
    confirm({
      title: t('keys.question', { count: missing.length }),
      message: t('keys.warning', {
        keys: joined(
          [
            ...missing.slice(0, KEYS_NAMED).map((key) => keyText(key, t)),
            missing.length > KEYS_NAMED && `+${missing.length - KEYS_NAMED}`,
          ],
          ', ',
        ),
      }),
      confirmLabel: t('keys.report'),
      cancelLabel: t('keys.lookAgain'),
      danger: true,
    });

  async function finish() {
    if (missing.length > 0 && !(await confirmMissing())) {
      setSearch('');
      return setHidden(ticked);
    }
    setIsFinished(true);
    toast(t('keys.done'));
    goBack();
    await rack.finish();
  }

  async function restart() {
    if (!(await confirm({ title: t('keys.restartQuestion'), confirmLabel: t('keys.restart'), danger: true })))
      return;
    setHidden(undefined);
    await rack.restart();
  }

  const footer = (
    <View style={styles.actions}>
      <Button
        variant="secondary"
        label={t('keys.add.title')}
        disabled={extra.length >= MAX_EXTRA_KEYS}
        onPress={() => setIsAdding(true)}
        style={styles.action}
      />
      <Button label={t('keys.finish')} busy={isFinished} onPress={finish} style={styles.action} />
    </View>
  );
  const notes = (
    <View style={styles.notes}>
      <Text variant="caption" colour="muted" style={styles.line}>
        {lastChecked}
      </Text>
      {extra.map((key) => (
        <Chip
          key={keyText(key, t)}
          icon="close-circle-outline"
          label={`${t('keys.add.title')}: ${keyText(key, t)}`}
          aria-label={t('keys.add.remove', { key: keyText(key, t) })}
          onPress={() => rack.removeExtra(key)}
        />
      ))}
    </View>
  );

  return (
    <Screen
      shielded
      title={t('keys.title')}
      action={<EarlierChecks />}
      scroll={false}
      width="wide"
      footer={status === 'ready' && footer}
    >
      <LoadedBoard>
        {() => (
          <>
            <View style={styles.tools}>
              <View style={styles.rest}>
                <ProgressBar
                  label={joined([
                    t('keys.progress', { done, total }),
                    extra.length > 0 && t('keys.extra', { count: extra.length }),
                  ])}
                  done={done}
                  total={Math.max(total, 1)}
                />
              </View>
              <IconButton
                icon="trash-outline"
                label={t('keys.restart')}
                disabled={!rack.isStarted}
                onPress={restart}
              />
            </View>
            <View style={styles.tools}>
              <SearchField
                label={t('keys.search')}
                placeholder={t('keys.find')}
                value={search}
                onChangeText={setSearch}
                style={styles.rest}
              />
              <Chip
                role="checkbox"
                label={t('keys.unticked')}
                selected={!!hidden}
                onPress={() => setHidden(hidden ? undefined : ticked)}
              />
            </View>
            <View style={styles.grid}>
              <KeyGrid
                key={`${!hidden} ${!search}`}
                vehicles={shown}
                here={here}
                ticked={ticked}
                startedAt={rack.startedAt}
                now={rack.now}
                header={notes}
                onToggle={rack.toggle}
              />
            </View>
          </>
        )}
      </LoadedBoard>
      {isAdding && (
        <ExtraKeySheet vehicles={vehicles} onAdd={rack.addExtra} onClose={() => setIsAdding(false)} />
      )}
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  tools: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingTop: space.xs,
  },
  rest: { flex: 1 },
  grid: { flex: 1, paddingTop: space.xxs },
  notes: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, padding: space.xxs },
  line: { width: '100%' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  action: { flexGrow: 1, paddingHorizontal: space.xs },
}));
