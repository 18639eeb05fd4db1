import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme/metrics';
import {useLayout} from '../theme/useLayout';

export function Footer({style, children}) {
  const {bottomPadding} = useLayout();
  return <View style={[styles.footer, {paddingBottom: bottomPadding}, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: {gap: SPACING.sm, paddingTop: SPACING.sm, paddingHorizontal: SPACING.lg},
});
