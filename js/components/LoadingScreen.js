import {Header} from './Header';
import {Screen} from './Screen';
import {Spinner} from './Spinner';

export function LoadingScreen({onBack}) {
  return (
    <Screen header={<Header onBack={onBack} />}>
      <Spinner />
    </Screen>
  );
}
