import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import {VIEW_BOX_HEIGHT, VIEW_BOX_WIDTH} from './geometry';
import {ILLUSTRATIONS} from './illustrations';
import {PALETTE} from './palette';

const VIEW_BOX = `0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`;

export const Illustration = memo(function Illustration({illustrationId, width, isInsideControl}) {
  const {description, Drawing} = ILLUSTRATIONS[illustrationId];
  const height = (width * VIEW_BOX_HEIGHT) / VIEW_BOX_WIDTH;
  return (
    <View accessible={!isInsideControl} role="img" aria-label={description} style={[styles.container, {width, height}]}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX} preserveAspectRatio="xMidYMid slice">
        <Drawing />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  // The border separates a dark drawing from a dark surface.
  container: {borderColor: PALETTE.gray600, borderRadius: 8, borderWidth: StyleSheet.hairlineWidth, overflow: 'hidden'},
});
