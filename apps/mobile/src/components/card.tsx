import { Children, Fragment, isValidElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles } from '@/theme';

interface CardProps extends ViewProps {
  /** For a group of `ListRow`s or `ToggleRow`s: a line between each two. */
  divided?: boolean;
}

export function Card({ divided, children, style, ...props }: CardProps) {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.card, !divided && styles.padded, style]}>
      {divided
        ? Children.toArray(children).map((child, index) => (
            <Fragment key={isValidElement(child) ? child.key : index}>
              {index > 0 && <View style={styles.divider} />}
              {child}
            </Fragment>
          ))
        : children}
    </View>
  );
}

const useStyles = makeStyles(({ colours, radius, shadow, space }) => ({
  card: {
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colours.divider,
    backgroundColor: colours.card,
    boxShadow: shadow,
  },
  padded: { paddingVertical: space.md, gap: space.sm },
  divider: { height: 1, backgroundColor: colours.divider },
}));
