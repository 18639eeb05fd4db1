import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme/metrics';
import {useTheme} from '../theme/ThemeProvider';
import {AppText} from './AppText';
import {Icon} from './Icon';

export function EditionNotice({notice, style}) {
  const colorStyle = {color: useTheme().palette.risk.intermediate.text};
  return (
    <View style={[styles.notice, style]}>
      <Icon name="update" size={16} style={colorStyle} />
      <AppText variant="caption" style={[styles.text, colorStyle]}>
        {notice}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  text: {flex: 1},
});
