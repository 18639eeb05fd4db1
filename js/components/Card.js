import {Children, Fragment} from 'react';
import {View} from 'react-native';
import {RADIUS, SPACING} from '../theme/metrics';
import {createStylesHook} from '../theme/ThemeProvider';

export function Card({style, ...viewProps}) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

export function Divider({style}) {
  const styles = useStyles();
  return <View style={[styles.divider, style]} />;
}

/** A card of rows with a divider between them. */
export function ListCard({children, ...viewProps}) {
  const styles = useStyles();
  return (
    <Card style={styles.list} {...viewProps}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook(palette => ({
  card: {gap: SPACING.sm, padding: SPACING.lg, borderRadius: RADIUS.card, backgroundColor: palette.surface},
  list: {gap: 0, paddingVertical: 0},
  divider: {height: 1, backgroundColor: palette.surfaceVariant},
}));
