import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACING} from '../theme/metrics';
import {useTheme} from '../theme/ThemeProvider';
import {useLayout} from '../theme/useLayout';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {TextButton} from './TextButton';
import {useAnnouncement} from './useAnnouncement';

const TONES = {
  info: {icon: 'information-outline', riskLevel: 'neutral'},
  warning: {icon: 'alert-outline', riskLevel: 'intermediate'},
  error: {icon: 'alert-circle-outline', riskLevel: 'veryHigh'},
};

export function Banner({tone = 'info', message, detail, actionLabel, onAction}) {
  const {icon, riskLevel} = TONES[tone];
  const colors = useTheme().palette.risk[riskLevel];
  const {isNarrow} = useLayout();
  const textStyle = {color: colors.text};
  useAnnouncement(message);
  return (
    <View style={[styles.banner, {backgroundColor: colors.fill}]}>
      {!isNarrow && <Icon name={icon} size={20} style={textStyle} />}
      <View style={styles.texts}>
        <AppText weight="medium" style={textStyle}>
          {message}
        </AppText>
        {detail ? <AppText style={textStyle}>{detail}</AppText> : null}
        {onAction && <TextButton label={actionLabel} color="onSurface" onPress={onAction} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
  },
  texts: {flex: 1},
  action: {alignSelf: 'flex-start', justifyContent: 'flex-start', marginBottom: -SPACING.sm},
});
