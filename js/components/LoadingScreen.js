import {Header} from './Header';
import {Screen} from './Screen';
import {Spinner} from './Spinner';

export function LoadingScreen({label, onBack}) {
  return (
    <Screen header={<Header onBack={onBack} />}>
      <Spinner label={label} />
    </Screen>
  );
}
