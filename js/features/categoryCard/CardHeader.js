import {memo} from 'react';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {Header} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {ROUTES} from '../../navigation/routes';
import {useLayout} from '../../theme/useLayout';
import {QuickSwitch} from './QuickSwitch';
import {strings} from './strings';
import {useSystemsByRecency} from './useSystemsByRecency';

export const CardHeader = memo(function SystemHeader({navigation, system, edition, onStartCase}) {
  const systems = useSystemsByRecency(system.id);
  const {isShort} = useLayout();
  const isKeyboardOpen = useKeyboardState(state => state.isVisible);
  const openDefinitions = () => navigation.navigate(ROUTES.definitions, {systemId: system.id, editionId: edition?.id});
  return (
    <>
      <Header title={system.name} subtitle={edition?.shortName ?? system.scope} onBack={navigation.goBack}>
        <IconButton icon="book-open-outline" label={strings.definitions} onPress={openDefinitions} />
        <IconButton icon="restore" label={strings.reset} onPress={() => onStartCase(system.id)} />
      </Header>
      {!(isShort && isKeyboardOpen) && <QuickSwitch systems={systems} onSelect={onStartCase} />}
    </>
  );
});
