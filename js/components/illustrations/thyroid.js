import {Ellipse, Path} from 'react-native-svg';
import {distributePoints} from './geometry';
import {PALETTE} from './palette';
import {BlurredEllipse, Dots, Stroke} from './shapes';
import {AcousticEnhancement, AcousticShadow, Speckle, SpeckledBackground, SpeckledEllipse} from './ultrasoundShapes';

const NODULE = {cx: 40, cy: 30, rx: 24, ry: 16};
const TALL_NODULE = {...NODULE, rx: NODULE.ry, ry: NODULE.rx};
const NODULE_BELOW_MUSCLE = {cx: 40, cy: 39, rx: 22, ry: 14};
const MACROCALCIFICATION = {cx: 40, cy: 26, rx: 7.5};
const MICROCYST_POINTS = distributePoints({...NODULE, rx: 21.5, ry: 13.5}, 34);
const PUNCTATE_FOCUS_POINTS = distributePoints({...NODULE, rx: 19, ry: 12}, 9);

function Gland({children}) {
  return (
    <>
      <SpeckledBackground fill={PALETTE.gray400} />
      {children}
    </>
  );
}

function StrapMuscle() {
  return (
    <>
      <Path d="M0 0H80V19Q40 14 0 19Z" fill={PALETTE.gray600} />
      <Stroke
        d="M5 6l17-1M30 4.5h18M56 5l18 1M12 12l19-1.2M39 10.5l15 .3M62 11.5l13 1"
        color={PALETTE.gray400}
        width={0.7}
        strokeOpacity={0.7}
      />
      <Stroke d="M0 19Q40 14 80 19" color={PALETTE.gray100} width={1.6} />
    </>
  );
}

function NoduleEchogenicity({fill}) {
  return (
    <Gland>
      <StrapMuscle />
      <SpeckledEllipse ellipse={NODULE_BELOW_MUSCLE} fill={fill} />
    </Gland>
  );
}

function Cyst() {
  return (
    <>
      <AcousticEnhancement ellipse={NODULE} />
      <Ellipse {...NODULE} fill={PALETTE.black} />
    </>
  );
}

function CometTail({x, y}) {
  return (
    <>
      <Path d={`M${x - 3.5} ${y}h7l-3.5 16Z`} fill={PALETTE.gray600} />
      <Stroke d={`M${x - 2.4} ${y + 3}h4.8m-4.2 2.4h3.6m-3 2.4h2.4m-1.8 2.4h1.2`} color={PALETTE.gray200} width={1.1} />
      <Ellipse cx={x} cy={y} rx={3.6} ry={1.7} fill={PALETTE.white} />
    </>
  );
}

export const THYROID_ILLUSTRATIONS = {
  thyroidCystic: {
    description: 'Ultrasound of a thyroid nodule filled entirely with black, anechoic fluid.',
    Drawing: () => (
      <Gland>
        <Cyst />
      </Gland>
    ),
  },
  thyroidSpongiform: {
    description: 'Ultrasound of a thyroid nodule made up mostly of small cystic spaces.',
    Drawing: () => (
      <Gland>
        <Ellipse {...NODULE} fill={PALETTE.gray500} />
        <Dots points={MICROCYST_POINTS} diameter={4.9} color={PALETTE.black} />
      </Gland>
    ),
  },
  thyroidMixed: {
    description: 'Ultrasound of a thyroid nodule that is part black fluid and part gray solid tissue.',
    Drawing: () => (
      <Gland>
        <SpeckledEllipse ellipse={NODULE} fill={PALETTE.gray600} />
        <Path d="M40 14A24 16 0 0 0 40 46C46 42 44 37 40 33C34 27 46 21 40 14Z" fill={PALETTE.black} />
      </Gland>
    ),
  },
  thyroidSolid: {
    description: 'Ultrasound of a thyroid nodule made entirely of solid tissue.',
    Drawing: () => (
      <Gland>
        <SpeckledEllipse ellipse={NODULE} fill={PALETTE.gray600} />
      </Gland>
    ),
  },
  thyroidShadowed: {
    description: 'Ultrasound of a thyroid nodule whose contents are hidden by the shadow of its calcified surface.',
    Drawing: () => (
      <Gland>
        <AcousticShadow ellipse={NODULE} />
        <Path d="M16 30.3A24 16 0 0 1 64 30.3Z" fill={PALETTE.gray900} />
        <Stroke d="M16 30A24 16 0 0 1 64 30" color={PALETTE.white} width={3.4} />
      </Gland>
    ),
  },
  thyroidHyperechoic: {
    description: 'Ultrasound of a nodule at least as bright as the thyroid, below the darker strap muscle.',
    Drawing: () => <NoduleEchogenicity fill={PALETTE.gray200} />,
  },
  thyroidHypoechoic: {
    description: 'Ultrasound of a nodule darker than the thyroid but brighter than the strap muscle above it.',
    Drawing: () => <NoduleEchogenicity fill={PALETTE.gray500} />,
  },
  thyroidVeryHypoechoic: {
    description: 'Ultrasound of a solid thyroid nodule darker than the strap muscle above it.',
    Drawing: () => <NoduleEchogenicity fill={PALETTE.gray800} />,
  },
  thyroidWiderThanTall: {
    description: 'Transverse ultrasound of a thyroid nodule that is longest from side to side.',
    Drawing: () => (
      <Gland>
        <SpeckledEllipse ellipse={NODULE} fill={PALETTE.gray800} />
        <Stroke d="M21 30H59M25 26l-4 4 4 4M55 26l4 4-4 4" color={PALETTE.gray100} width={1.4} />
      </Gland>
    ),
  },
  thyroidTallerThanWide: {
    description: 'Transverse ultrasound of a thyroid nodule that is longest from front to back, along the beam.',
    Drawing: () => (
      <Gland>
        <SpeckledEllipse ellipse={TALL_NODULE} fill={PALETTE.gray800} />
        <Stroke d="M40 11V49M36 15l4-4 4 4M36 45l4 4 4-4" color={PALETTE.gray100} width={1.4} />
      </Gland>
    ),
  },
  thyroidSmoothMargin: {
    description: 'Ultrasound of a thyroid nodule with a clear, even contour.',
    Drawing: () => (
      <Gland>
        <SpeckledEllipse ellipse={NODULE} fill={PALETTE.gray800} />
      </Gland>
    ),
  },
  thyroidIllDefinedMargin: {
    description: 'Ultrasound of a thyroid nodule whose border fades into the gland.',
    Drawing: () => (
      <Gland>
        <BlurredEllipse ellipse={NODULE} fill={PALETTE.gray800} blurRadius={7} layerOpacity={0.18} />
        <Speckle ellipse={NODULE} />
      </Gland>
    ),
  },
  thyroidLobulatedMargin: {
    description: 'Ultrasound of a thyroid nodule with rounded protrusions into the adjacent gland.',
    Drawing: () => (
      <Gland>
        <Path
          d="M22 23A7 7 0 0 1 35 18A7.5 7.5 0 0 1 49 19A7 7 0 0 1 59 28A7 7 0 0 1 53 40A8 8 0 0 1 38 42A8 8 0 0 1 24 37A7.2 7.2 0 0 1 22 23Z"
          fill={PALETTE.gray800}
        />
        <Speckle ellipse={NODULE} />
      </Gland>
    ),
  },
  thyroidExtrathyroidalExtension: {
    description: 'Ultrasound of a nodule that breaks through the bright thyroid border and invades the strap muscle.',
    Drawing: () => (
      <Gland>
        <StrapMuscle />
        <Path
          d="M18 36C18 28 26 25 28 20Q29 16 26 11L32 11 34 5 39 8 45 4 47 10 54 10Q51 16 52 20C54 25 62 28 62 36C62 45 51 50 40 50S18 45 18 36Z"
          fill={PALETTE.gray800}
        />
        <Speckle ellipse={{cx: 40, cy: 30, rx: 19, ry: 21}} />
      </Gland>
    ),
  },
  thyroidMacrocalcification: {
    description: 'Ultrasound of a thyroid nodule with a coarse bright focus that casts an acoustic shadow.',
    Drawing: () => (
      <Gland>
        <SpeckledEllipse ellipse={NODULE} fill={PALETTE.gray600} />
        <AcousticShadow ellipse={MACROCALCIFICATION} />
        <Path d="M32 27Q31 22 36 22Q39 18 43 21Q49 21 48 27Q46 29 42 27.5Q36 30 32 27Z" fill={PALETTE.white} />
      </Gland>
    ),
  },
  thyroidRimCalcification: {
    description: 'Ultrasound of a thyroid nodule with bright calcification along its margin.',
    Drawing: () => (
      <Gland>
        <SpeckledEllipse ellipse={NODULE} fill={PALETTE.gray600} />
        <Stroke
          d="M19.2 38A24 16 0 1 1 60.8 38M55.4 42.3A24 16 0 0 1 44.2 45.8M35.8 45.8A24 16 0 0 1 26.2 43.1"
          color={PALETTE.white}
          width={2.6}
        />
      </Gland>
    ),
  },
  thyroidPunctateFoci: {
    description: 'Ultrasound of a solid thyroid nodule with tiny bright foci that cast no shadow.',
    Drawing: () => (
      <Gland>
        <SpeckledEllipse ellipse={NODULE} fill={PALETTE.gray600} />
        <Dots points={PUNCTATE_FOCUS_POINTS} diameter={2.4} color={PALETTE.white} />
      </Gland>
    ),
  },
  thyroidCometTail: {
    description: 'Ultrasound of a cystic thyroid nodule with bright foci that have long V-shaped tails.',
    Drawing: () => (
      <Gland>
        <Cyst />
        <CometTail x={32} y={21} />
        <CometTail x={48} y={25} />
      </Gland>
    ),
  },
};
