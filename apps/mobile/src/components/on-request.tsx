import { type ReactNode, useState } from 'react';
import { makeStyles } from '@/theme';
import { Button } from './button';

interface OnRequestProps {
  label: string;
  isInUse: boolean;
  /** Spread `focus` on the field, so that asking for it is the tap that starts typing. */
  children: (focus: { autoFocus: boolean }) => ReactNode;
}

/** A field that few people need. It is a quiet button until it is asked for or in use, and then stays. */
export function OnRequest({ label, isInUse, children }: OnRequestProps) {
  const styles = useStyles();
  const [shown, setShown] = useState<'asked' | 'used'>();
  if (isInUse && !shown) setShown('used');
  if (shown) return children({ autoFocus: shown === 'asked' });
  return (
    <Button
      compact
      variant="quiet"
      icon="add"
      label={label}
      onPress={() => setShown('asked')}
      style={styles.button}
    />
  );
}

const useStyles = makeStyles(() => ({ button: { alignSelf: 'flex-end' } }));
