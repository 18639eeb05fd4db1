import {View} from 'react-native';
import {BUTTON_HEIGHT, RADIUS, SPACING} from '../theme/metrics';
import {createStylesHook} from '../theme/ThemeProvider';
import {MAX_FIXED_TEXT_SCALE} from '../theme/typography';
import {AppText} from './AppText';
import {useSetSnackbar, useSnackbar} from './SnackbarProvider';
import {TextButton} from './TextButton';

const MAX_WIDTH = 400;

/** Draws the current snackbar at the bottom of its parent. */
export function SnackbarSlot({bottomInset}) {
  const styles = useStyles();
  const snackbar = useSnackbar();
  const setSnackbar = useSetSnackbar();

  function handleAction() {
    setSnackbar(null);
    snackbar.onAction();
  }

  return (
    snackbar && (
      <View style={[styles.snackbar, {bottom: bottomInset + SPACING.md}]}>
        <AppText color="inverseOnSurface" maxScale={MAX_FIXED_TEXT_SCALE} style={styles.message}>
          {snackbar.message}
        </AppText>
        {snackbar.onAction && <TextButton label={snackbar.actionLabel} color="inversePrimary" onPress={handleAction} />}
      </View>
    )
  );
}

const useStyles = createStylesHook(palette => ({
  snackbar: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    maxWidth: MAX_WIDTH,
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.tile,
    backgroundColor: palette.inverseSurface,
    boxShadow: `0 4px 16px ${palette.shadow}`,
  },
  message: {flex: 1, paddingVertical: SPACING.md},
}));
