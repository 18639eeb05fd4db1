import {Component} from 'react';
import {SafeAreaView} from 'react-native-safe-area-context';
import {createStylesHook} from '../theme/ThemeProvider';
import {EmptyState} from './EmptyState';
import {ScrollBody} from './ScrollBody';
import {strings} from './strings';

function ErrorScreen({onReset}) {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollBody>
        <EmptyState icon="alert-circle-outline" {...strings.renderError} onAction={onReset} />
      </ScrollBody>
    </SafeAreaView>
  );
}

/** After a render error, offers to mount `children` anew, which starts the navigator at Home. Nothing is uploaded. */
export class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    return this.state.hasError ? <ErrorScreen onReset={() => this.setState({hasError: false})} /> : this.props.children;
  }
}

const useStyles = createStylesHook(palette => ({
  screen: {flex: 1, backgroundColor: palette.background},
}));
