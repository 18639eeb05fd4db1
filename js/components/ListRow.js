import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme/metrics';
import {useLayout} from '../theme/useLayout';
import {AppText, Caption} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

/**
 * A row of a ListCard; a control when it has `onPress`. `leading` and `trailing` are elements. With large text on a
 * small screen, `trailing` moves below the title.
 */
export function ListRow({title, subtitle, leading, trailing, icon, titleWeight, titleColor, ...touchableProps}) {
  const {isNarrow} = useLayout();
  const Container = touchableProps.onPress ? Touchable : View;
  return (
    <Container style={styles.row} {...touchableProps}>
      {!isNarrow && leading}
      <View style={styles.texts}>
        {isNarrow && leading && <View style={styles.stackedLeading}>{leading}</View>}
        <AppText weight={titleWeight} color={titleColor}>
          {title}
        </AppText>
        {subtitle ? <Caption>{subtitle}</Caption> : null}
        {isNarrow && trailing}
      </View>
      {!isNarrow && trailing}
      {icon && <Icon name={icon} size={20} color="onSurfaceVariant" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: 48, paddingVertical: SPACING.md},
  texts: {flex: 1},
  stackedLeading: {alignSelf: 'flex-start', marginBottom: SPACING.xs},
});
