import {Circle, Path} from 'react-native-svg';
import {PALETTE} from './palette';
import {Background, Dots} from './shapes';

// Axial section with the anterior surface at the top. Later zones are painted over earlier ones.
const ZONE_PATHS = {
  peripheral: 'M21 13C13 19 8 28 9 37C10 49 22 55 32 54Q40 52 48 54C58 55 70 49 71 37C72 28 67 19 59 13Z',
  central: 'M24 33C25 43 32 48 40 48S55 43 56 33L40 26Z',
  transition: 'M21 13C16 22 18 35 28 36Q35 37 40 33Q45 37 52 36C62 35 64 22 59 13Z',
  anteriorStroma: 'M21 13Q29 6 40 6T59 13C52 14 46 17 40 21C34 17 28 14 21 13Z',
};
const EJACULATORY_DUCT_POINTS = [
  [37, 41.5],
  [43, 41.5],
];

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
      <Path d="M40 21V33" stroke={PALETTE.gray800} strokeWidth={1.1} />
      <Circle cx={40} cy={27} r={2.6} fill={PALETTE.gray800} />
      <Dots points={EJACULATORY_DUCT_POINTS} diameter={2} color={PALETTE.gray800} />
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
    description: 'Axial map of the prostate highlighting the central zone around the ejaculatory ducts.',
    Drawing: () => <ZoneMap highlightedZone="central" />,
  },
  prostateAnteriorStroma: {
    description: 'Axial map of the prostate highlighting the crescent of fibromuscular stroma at the front.',
    Drawing: () => <ZoneMap highlightedZone="anteriorStroma" />,
  },
};
