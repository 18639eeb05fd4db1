import {useIsFocused} from '@react-navigation/native';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MAX_CONTENT_WIDTH} from '../theme/metrics';
import {createStylesHook} from '../theme/ThemeProvider';
import {SnackbarSlot} from './SnackbarSlot';

/** The frame of every route. The snackbar sits above `footer`, which pads the bottom inset itself. */
export function Screen({header, footer, maxWidth = MAX_CONTENT_WIDTH, children}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, {paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right}]}>
      <View style={[styles.column, {maxWidth}]}>
        {header}
        <View style={styles.body}>
          {children}
          <FocusedSnackbarSlot bottomInset={footer ? 0 : insets.bottom} />
        </View>
        {footer}
      </View>
    </View>
  );
}

function FocusedSnackbarSlot({bottomInset}) {
  return useIsFocused() && <SnackbarSlot bottomInset={bottomInset} />;
}

const useStyles = createStylesHook(palette => ({
  screen: {flex: 1, alignItems: 'center', backgroundColor: palette.background},
  column: {flex: 1, width: '100%'},
  body: {flex: 1},
}));
