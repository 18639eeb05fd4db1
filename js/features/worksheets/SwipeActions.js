import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {SPACING} from '../../theme/metrics';
import {createStylesHook} from '../../theme/ThemeProvider';
import {MAX_FIXED_TEXT_SCALE} from '../../theme/typography';
import {strings} from './strings';

function SwipeAction({icon, label, color, style, onPress}) {
  const styles = useStyles();
  return (
    <Touchable tabIndex={-1} onPress={onPress} style={[styles.action, style]}>
      <Icon name={icon} size={20} color={color} />
      <AppText variant="caption" weight="semibold" color={color} maxScale={MAX_FIXED_TEXT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Hidden from screen readers, which reach the same actions through the row's menu. */
export function SwipeActions({onRename, onDelete}) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.actions}>
      <SwipeAction
        icon="pencil-outline"
        label={strings.rename}
        color="onSurface"
        style={styles.rename}
        onPress={onRename}
      />
      <SwipeAction
        icon="trash-can-outline"
        label={strings.delete}
        color="error"
        style={styles.delete}
        onPress={onDelete}
      />
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  actions: {flexDirection: 'row'},
  action: {alignItems: 'center', justifyContent: 'center', gap: 2, minWidth: 76, paddingHorizontal: SPACING.sm},
  rename: {backgroundColor: palette.risk.neutral.fill},
  delete: {backgroundColor: palette.errorContainer},
}));
