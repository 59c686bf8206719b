import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/card';
import type { IconName } from '@/components/icon';
import { IconCircle } from '@/components/icon-circle';
import { Text } from '@/components/text';
import { makeStyles, type Tone, useTheme, useWidth } from '@/theme';

interface ItemCardProps {
  look: { name: IconName; tone: Tone };
  title: string;
  sum: string | null;
  caption: string;
  actions: ReactNode;
  children: ReactNode;
}

export function ItemCard({ look, title, sum, caption, actions, children }: ItemCardProps) {
  const { cramped } = useTheme();
  const styles = useStyles();
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <View style={styles.heading}>
        {!cramped && <IconCircle {...look} size={40} />}
        <View style={styles.names}>
          <View style={styles.titleLine}>
            <Text variant="strong" style={styles.title}>
              {title}
            </Text>
            {!!sum && <Text variant="heading">{sum}</Text>}
          </View>
          <Text variant="caption" colour="muted">
            {caption}
          </Text>
        </View>
      </View>
      {children}
      <View style={styles.actions}>{actions}</View>
    </Card>
  );
}

/** The look of a card's buttons. */
export function useItemAction() {
  const styles = useStyles();
  return { compact: true, variant: 'secondary', style: !useWidth().medium && styles.stretched } as const;
}

const useStyles = makeStyles(({ space }) => ({
  card: { marginBottom: space.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  names: { flex: 1 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.xs },
  title: { flexShrink: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  stretched: { flexGrow: 1 },
}));
