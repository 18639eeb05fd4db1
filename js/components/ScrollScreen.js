import {Header} from './Header';
import {Screen} from './Screen';
import {ScrollBody} from './ScrollBody';

/** A screen with a title, a back button and scrolling content. */
export function ScrollScreen({title, onBack, children}) {
  return (
    <Screen header={<Header title={title} onBack={onBack} />}>
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}
