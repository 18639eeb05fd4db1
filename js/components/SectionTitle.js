import {StyleSheet} from 'react-native';
import {SPACING} from '../theme/metrics';
import {Caption} from './AppText';

export function SectionTitle({style, children}) {
  return (
    <Caption role="heading" aria-level={2} weight="semibold" style={[styles.title, style]}>
      {children}
    </Caption>
  );
}

const styles = StyleSheet.create({
  title: {marginTop: SPACING.xs, paddingHorizontal: SPACING.xs},
});
