import {render, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {ThemeProvider} from '../../theme/ThemeProvider';
import {AppText} from '../AppText';

test.each([
  {fontScale: 1.2, expectedFontSize: 22.5, allowFontScaling: true},
  {fontScale: 3.571, expectedFontSize: 30, allowFontScaling: false},
])(
  'at text scale 1.5 and system scale $fontScale, the total scale is at most 2',
  ({fontScale, expectedFontSize, allowFontScaling}) => {
    Dimensions.set({window: {width: 390, height: 844, scale: 3, fontScale}});

    render(
      <ThemeProvider themeName="light" textScale={1.5}>
        <AppText>Sample</AppText>
      </ThemeProvider>,
    );

    expect(screen.getByText('Sample')).toHaveStyle({fontSize: expectedFontSize});
    expect(screen.getByText('Sample')).toHaveProp('allowFontScaling', allowFontScaling);
  },
);
