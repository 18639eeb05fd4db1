import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme/metrics';
import {HeaderTitles} from './HeaderTitles';
import {IconButton} from './IconButton';
import {strings} from './strings';

/** `isModal` shows a close icon in place of the back arrow. `children` are the trailing actions. */
export function Header({title, subtitle, isModal, onBack, children}) {
  return (
    <View style={styles.header}>
      <IconButton
        icon={isModal ? 'close' : 'chevron-left'}
        size={isModal ? 24 : 28}
        label={isModal ? strings.close : strings.back}
        onPress={onBack}
      />
      <View style={styles.titles}>
        <HeaderTitles title={title} subtitle={subtitle} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', minHeight: 56, padding: SPACING.xs},
  titles: {flex: 1, paddingHorizontal: SPACING.xs},
});
