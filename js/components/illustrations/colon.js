import {Ellipse, Path} from 'react-native-svg';
import {PALETTE} from './palette';
import {Background} from './shapes';

const SOFT_TISSUE_FILL = PALETTE.gray300;
const LUMEN_PATH =
  'M22 51C10 51 5 42 5 30C5 16 12 8 20 9Q24 9 26 14Q28 6 40 6T54 14Q56 9 60 9C68 8 75 16 75 30C75 42 70 51 58 51Z';

function Colon({children}) {
  return (
    <>
      <Background fill={PALETTE.gray600} />
      <Path d={LUMEN_PATH} fill={PALETTE.black} stroke={SOFT_TISSUE_FILL} strokeWidth={2} strokeLinejoin="round" />
      {children}
    </>
  );
}

export const COLON_ILLUSTRATIONS = {
  colonSessilePolyp: {
    description: 'CT of a broad-based polyp with no stalk, projecting into the gas-filled colon.',
    Drawing: () => (
      <Colon>
        <Path d="M23 51V50Q27 50 27.5 46C29 30 51 30 52.5 46Q53 50 57 50V51Z" fill={SOFT_TISSUE_FILL} />
      </Colon>
    ),
  },
  colonPedunculatedPolyp: {
    description: 'CT of a polyp with a round head on a distinct stalk, projecting into the gas-filled colon.',
    Drawing: () => (
      <Colon>
        <Path d="M31 51C38 49 36 42 40 32L45 33C41 42 40 49 47 51Z" fill={SOFT_TISSUE_FILL} />
        <Ellipse cx={43} cy={27} rx={9.5} ry={8.5} fill={SOFT_TISSUE_FILL} />
      </Colon>
    ),
  },
  colonFlatLesion: {
    description: 'CT of a wide, plaque-like lesion barely raised above the colon wall.',
    Drawing: () => (
      <Colon>
        <Path
          d="M21 51C24 49 23 46.3 28 46.3Q34 45.8 40 46.5Q46 45.8 52 46.3C57 46.3 56 49 59 51Z"
          fill={SOFT_TISSUE_FILL}
        />
      </Colon>
    ),
  },
};
