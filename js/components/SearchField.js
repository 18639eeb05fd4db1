import {View} from 'react-native';
import {RADIUS, SPACING} from '../theme/metrics';
import {createStylesHook} from '../theme/ThemeProvider';
import {MAX_FIXED_TEXT_SCALE} from '../theme/typography';
import {useLayout} from '../theme/useLayout';
import {AppTextInput} from './AppTextInput';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {strings} from './strings';

const MAX_QUERY_LENGTH = 100;

export function SearchField({placeholder, query, onChangeQuery, onFocus}) {
  const styles = useStyles();
  const {isNarrow} = useLayout();
  return (
    <View style={styles.field}>
      <Icon name="magnify" size={22} color="onSurfaceVariant" />
      <AppTextInput
        role="searchbox"
        aria-label={placeholder}
        autoCapitalize="none"
        maxLength={MAX_QUERY_LENGTH}
        maxScale={MAX_FIXED_TEXT_SCALE}
        placeholder={isNarrow ? strings.search : placeholder}
        returnKeyType="search"
        value={query}
        onChangeText={onChangeQuery}
        onFocus={onFocus}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          size={20}
          color="onSurfaceVariant"
          label={strings.clearSearch}
          onPress={() => onChangeQuery('')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.surfaceVariant,
  },
}));
