import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme/metrics';
import {AppText} from './AppText';
import {IconTile} from './IconTile';
import {PillButton} from './PillButton';

/** `isTopAligned` keeps it clear of an open keyboard. */
export function EmptyState({icon, title, body, actionLabel, onAction, isTopAligned}) {
  return (
    <View style={[styles.container, !isTopAligned && styles.centered]}>
      <IconTile icon={icon} size={80} />
      <AppText role="heading" aria-level={2} variant="title" style={[styles.text, styles.topMargin]}>
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" style={styles.text}>
        {body}
      </AppText>
      {onAction && <PillButton label={actionLabel} onPress={onAction} style={[styles.action, styles.topMargin]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xl},
  centered: {flexGrow: 1, justifyContent: 'center', paddingBottom: 80},
  text: {maxWidth: '100%', textAlign: 'center'},
  topMargin: {marginTop: SPACING.md},
  action: {paddingHorizontal: SPACING.xl},
});
