import {useKeyboardState} from 'react-native-keyboard-controller';
import {Header} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {ROUTES} from '../../navigation/routes';
import {useLayout} from '../../theme/useLayout';
import {useCardActions, useCardState} from './draft/CardProvider';
import {QuickSwitch} from './QuickSwitch';
import {strings} from './strings';
import {useSystemsByRecency} from './useSystemsByRecency';

export function CardHeader({navigation}) {
  const system = useCardState(state => state.system);
  const edition = useCardState(state => state.finding.edition);
  const {startCase} = useCardActions();
  const systems = useSystemsByRecency(system.id);
  const {isShort} = useLayout();
  const hidesChips = useKeyboardState(state => state.isVisible) && isShort;
  const openDefinitions = () => navigation.navigate(ROUTES.definitions, {systemId: system.id, editionId: edition?.id});
  return (
    <>
      <Header title={system.name} subtitle={edition?.shortName ?? system.scope} onBack={navigation.goBack}>
        <IconButton icon="book-open-outline" label={strings.definitions} onPress={openDefinitions} />
        <IconButton icon="restore" label={strings.reset} onPress={startCase} />
      </Header>
      {!hidesChips && <QuickSwitch systems={systems} onSelect={startCase} />}
    </>
  );
}
