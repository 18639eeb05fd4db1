import {useEffect, useRef} from 'react';
import {BackHandler, Keyboard, Platform, StyleSheet, View} from 'react-native';
import {ThemeProvider as PaperThemeProvider, useTheme as usePaperTheme} from 'react-native-paper';
import {Dropdown} from 'react-native-paper-dropdown';
import {AppText} from '../../../components/AppText';
import {FieldFrame} from '../../../components/FieldFrame';
import {Icon} from '../../../components/Icon';
import {useModalRegistration} from '../../../components/ModalHost';
import {Touchable} from '../../../components/Touchable';
import {findOption} from '../../../engine/inputValues';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../../../theme/metrics';
import {useCardActions} from '../draft/CardProvider';
import {strings} from '../strings';
import {FieldStepFrame} from './StepFrame';

const UNSET_OPTION = {value: '', label: strings.notSet};

// Dropdown passes no accessibility props to its anchor, so the control is a Touchable around it.
function DropdownAnchor({onLayout, children}) {
  return <View onLayout={onLayout}>{children}</View>;
}

// The menu header is mounted while the menu is open. Paper closes the menu on Back but lets the event also reach the
// navigator, so this consumes it.
function OpenMenuEffects() {
  useModalRegistration();
  useEffect(
    () =>
      Platform.OS === 'android' ? BackHandler.addEventListener('hardwareBackPress', () => true).remove : undefined,
    [],
  );
  return null;
}

function DropdownInput({selectedLabel, error}) {
  return (
    <FieldFrame hasError={error}>
      <AppText color={selectedLabel === UNSET_OPTION.label ? 'onSurfaceVariant' : 'onSurface'} style={styles.label}>
        {selectedLabel}
      </AppText>
      <Icon name="chevron-down" size={20} color="onSurfaceVariant" />
    </FieldFrame>
  );
}

function DropdownItem({option, value, onSelect, toggleMenu}) {
  const isSelected = option.value === value;

  function selectOption() {
    onSelect(option.value);
    toggleMenu();
  }

  return (
    <Touchable
      role="radio"
      aria-label={option.label}
      aria-checked={isSelected}
      onPress={selectOption}
      style={styles.item}>
      <AppText color={isSelected ? 'primary' : 'onSurface'} style={styles.label}>
        {option.label}
      </AppText>
      {isSelected && <Icon name="check" size={20} color="primary" />}
    </Touchable>
  );
}

export function DropdownStep({fields: [field]}) {
  const {input, value, error} = field;
  const cardActions = useCardActions();
  const dropdownRef = useRef(null);
  const selectedOption = findOption(input, value) ?? UNSET_OPTION;
  // Paper's Menu loses a tap that arrives during its mount or closing animation.
  const unanimatedTheme = {...usePaperTheme(), animation: {scale: 0}};

  function openMenu() {
    Keyboard.dismiss();
    dropdownRef.current.focus();
  }

  return (
    <FieldStepFrame field={field}>
      <Touchable aria-label={`${input.label}: ${selectedOption.label}`} onPress={openMenu}>
        <PaperThemeProvider theme={unanimatedTheme}>
          <Dropdown
            ref={dropdownRef}
            // The app draws edge to edge, so window coordinates already include the status bar.
            statusBarHeight={0}
            options={[UNSET_OPTION, ...input.options]}
            value={selectedOption.value}
            error={Boolean(error)}
            onSelect={selectedValue => cardActions.setAnswer(input.id, selectedValue || undefined)}
            menuContentStyle={styles.menu}
            Touchable={DropdownAnchor}
            CustomMenuHeader={OpenMenuEffects}
            CustomDropdownInput={DropdownInput}
            CustomDropdownItem={DropdownItem}
          />
        </PaperThemeProvider>
      </Touchable>
    </FieldStepFrame>
  );
}

const styles = StyleSheet.create({
  label: {flex: 1, paddingVertical: SPACING.sm},
  item: {flexDirection: 'row', alignItems: 'center', minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.lg},
  menu: {borderRadius: RADIUS.tile},
});
