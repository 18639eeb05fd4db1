import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme/metrics';
import {useLayout} from '../theme/useLayout';
import {AppText} from './AppText';
import {IconTile} from './IconTile';

/** `items` is an array of `{icon, title, body}`. */
export function IconList({items}) {
  const {isNarrow} = useLayout();
  return (
    <View style={styles.list}>
      {items.map(({icon, title, body}) => (
        <View key={title} accessible style={styles.item}>
          {!isNarrow && <IconTile icon={icon} />}
          <View style={styles.texts}>
            <AppText weight="semibold">{title}</AppText>
            <AppText color="onSurfaceVariant">{body}</AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: SPACING.lg, marginVertical: SPACING.sm},
  item: {flexDirection: 'row', gap: SPACING.md},
  texts: {flex: 1},
});
