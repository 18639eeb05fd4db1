import {StyleSheet, View} from 'react-native';
import {Screen} from '../../components/Screen';
import {useLayout} from '../../theme/useLayout';
import {CardHeader} from './CardHeader';
import {CardOverlays} from './CardOverlays';
import {CardProvider} from './draft/CardProvider';
import {FindingTabs} from './FindingTabs';
import {InputForm} from './form/InputForm';
import {ResultAnnouncer} from './result/ResultAnnouncer';
import {ResultPanel} from './result/ResultPanel';
import {StickyResultCard} from './result/StickyResultCard';

const MAX_WIDTH = 1120;
const WIDE_FORM_WIDTH_RATIO = 0.52;

/** Route params: `systemId`, and at most one of `worksheet`, `inputs` and `draft` to start from. */
export function CategoryCardScreen({navigation, route}) {
  const {width, isWide} = useLayout();
  const formWidth = isWide ? Math.round(Math.min(width, MAX_WIDTH) * WIDE_FORM_WIDTH_RATIO) : width;
  return (
    <CardProvider navigation={navigation} params={route.params}>
      <Screen
        maxWidth={MAX_WIDTH}
        header={<CardHeader navigation={navigation} />}
        footer={!isWide && <StickyResultCard />}>
        <View style={styles.columns}>
          <View style={{width: formWidth}}>
            <FindingTabs />
            <InputForm width={formWidth} />
          </View>
          {isWide && (
            <View style={styles.resultColumn}>
              <ResultPanel />
            </View>
          )}
        </View>
      </Screen>
      <CardOverlays />
      <ResultAnnouncer />
    </CardProvider>
  );
}

const styles = StyleSheet.create({
  columns: {flex: 1, flexDirection: 'row'},
  resultColumn: {flex: 1},
});
