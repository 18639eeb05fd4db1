import {Path} from 'react-native-svg';
import {PALETTE} from './palette';
import {Background} from './shapes';

// Axial section with the anterior surface at the top. Later zones are painted over earlier ones.
const ZONE_PATHS = {
  peripheral: 'M21 13C13 19 8 28 9 37C10 49 22 55 32 54Q40 52 48 54C58 55 70 49 71 37C72 28 67 19 59 13Z',
  central: 'M24 33C22 43 31 49 40 46.5C49 49 58 43 56 33L40 26Z',
  transition: 'M40 14C30 8 20 16 20 26C20 36 31 39 40 35C49 39 60 36 60 26C60 16 50 8 40 14Z',
  anteriorStroma: 'M21 13Q29 6 40 6T59 13C52 13 47 18.5 40 18.5S28 13 21 13Z',
};
const URETHRA_PATH = 'M40 24.5Q41.5 28 43.5 30Q40 29 36.5 30Q38.5 28 40 24.5Z';

function ZoneMap({highlightedZone}) {
  return (
    <>
      <Background fill={PALETTE.gray800} />
      {Object.entries(ZONE_PATHS).map(([zone, zonePath]) => (
        <Path
          key={zone}
          d={zonePath}
          fill={zone === highlightedZone ? PALETTE.gray100 : PALETTE.gray500}
          stroke={PALETTE.gray800}
          strokeWidth={1.1}
          strokeLinejoin="round"
        />
      ))}
      <Path d={URETHRA_PATH} fill={PALETTE.gray800} />
    </>
  );
}

export const PROSTATE_ILLUSTRATIONS = {
  prostatePeripheralZone: {
    description: 'Axial map of the prostate highlighting the peripheral zone along the back and sides.',
    Drawing: () => <ZoneMap highlightedZone="peripheral" />,
  },
  prostateTransitionZone: {
    description: 'Axial map of the prostate highlighting the transition zone on both sides of the urethra.',
    Drawing: () => <ZoneMap highlightedZone="transition" />,
  },
  prostateCentralZone: {
    description: 'Axial map of the prostate base highlighting the central zone behind the transition zone.',
    Drawing: () => <ZoneMap highlightedZone="central" />,
  },
  prostateAnteriorStroma: {
    description: 'Axial map of the prostate highlighting the crescent of fibromuscular stroma at the front.',
    Drawing: () => <ZoneMap highlightedZone="anteriorStroma" />,
  },
};
