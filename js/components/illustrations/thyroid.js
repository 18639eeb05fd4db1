import {Ellipse, G, Path} from 'react-native-svg';
import {distributePoints} from './geometry';
import {PALETTE} from './palette';
import {BlurredEllipse, Dots, Stroke} from './shapes';
import {AcousticEnhancement, AcousticShadow, Sonogram, Speckle, SpeckledEllipse} from './ultrasoundShapes';

const NODULE = {cx: 40, cy: 30, rx: 24, ry: 16};
const TALL_NODULE = {...NODULE, rx: NODULE.ry, ry: NODULE.rx};
const NODULE_BELOW_MUSCLE = {cx: 40, cy: 39, rx: 22, ry: 14};
const MACROCALCIFICATION = {cx: 40, cy: 26, rx: 7.5};
const MICROCYST_POINTS = distributePoints({cx: 0, cy: 0, rx: 14, ry: 14}, 36);
const PUNCTATE_FOCUS_POINTS = distributePoints({...NODULE, rx: 19, ry: 12}, 9);
const COMET_TAIL_LAYER_LENGTHS = [17, 12, 7];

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
    <Sonogram>
      <StrapMuscle />
      <SpeckledEllipse ellipse={NODULE_BELOW_MUSCLE} fill={fill} />
    </Sonogram>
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
      {COMET_TAIL_LAYER_LENGTHS.map(length => (
        <Path key={length} d={`M${x - 2.8} ${y}h5.6l-2.8 ${length}Z`} fill={PALETTE.white} fillOpacity={0.35} />
      ))}
      <Ellipse cx={x} cy={y} rx={2.8} ry={1.7} fill={PALETTE.white} />
    </>
  );
}

export const THYROID_ILLUSTRATIONS = {
  thyroidCystic: {
    description: 'Ultrasound of a thyroid nodule filled entirely with black, anechoic fluid.',
    Drawing: () => (
      <Sonogram>
        <Cyst />
      </Sonogram>
    ),
  },
  thyroidSpongiform: {
    description: 'Ultrasound of a thyroid nodule made up mostly of small cystic spaces.',
    Drawing: () => (
      <Sonogram>
        <Ellipse {...NODULE} fill={PALETTE.gray500} />
        <G transform="translate(40 30) scale(1.5 1)">
          <Dots points={MICROCYST_POINTS} diameter={3.85} color={PALETTE.black} />
        </G>
      </Sonogram>
    ),
  },
  thyroidMixed: {
    description: 'Ultrasound of a thyroid nodule that is part black fluid and part gray solid tissue.',
    Drawing: () => (
      <Sonogram>
        <SpeckledEllipse ellipse={NODULE} fill={PALETTE.gray600} />
        <Path d="M40 14A24 16 0 0 0 40 46C46 42 44 37 40 33C34 27 46 21 40 14Z" fill={PALETTE.black} />
      </Sonogram>
    ),
  },
  thyroidSolid: {
    description: 'Ultrasound of a thyroid nodule made entirely of solid tissue.',
    Drawing: () => (
      <Sonogram>
        <SpeckledEllipse ellipse={NODULE} fill={PALETTE.gray600} />
      </Sonogram>
    ),
  },
  thyroidShadowed: {
    description: 'Ultrasound of a thyroid nodule whose contents are hidden by the shadow of its calcified surface.',
    Drawing: () => (
      <Sonogram>
        <AcousticShadow ellipse={NODULE} />
        <Path d="M16 30.3A24 16 0 0 1 64 30.3Z" fill={PALETTE.gray900} />
        <Stroke d="M16 30A24 16 0 0 1 64 30" color={PALETTE.white} width={3.4} />
      </Sonogram>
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
      <Sonogram>
        <SpeckledEllipse ellipse={NODULE} fill={PALETTE.gray800} />
        <Stroke d="M21 30H59M25 26l-4 4 4 4M55 26l4 4-4 4" color={PALETTE.gray100} width={1.4} />
      </Sonogram>
    ),
  },
  thyroidTallerThanWide: {
    description: 'Transverse ultrasound of a thyroid nodule that is longest from front to back, along the beam.',
    Drawing: () => (
      <Sonogram>
        <SpeckledEllipse ellipse={TALL_NODULE} fill={PALETTE.gray800} />
        <Stroke d="M40 11V49M36 15l4-4 4 4M36 45l4 4 4-4" color={PALETTE.gray100} width={1.4} />
      </Sonogram>
    ),
  },
  thyroidSmoothMargin: {
    description: 'Ultrasound of a thyroid nodule with a clear, even contour.',
    Drawing: () => (
      <Sonogram>
        <SpeckledEllipse ellipse={NODULE} fill={PALETTE.gray800} />
      </Sonogram>
    ),
  },
  thyroidIllDefinedMargin: {
    description: 'Ultrasound of a thyroid nodule whose border fades into the gland.',
    Drawing: () => (
      <Sonogram>
        <BlurredEllipse ellipse={NODULE} fill={PALETTE.black} blurRadius={7} layerOpacity={0.075} />
        <Speckle ellipse={NODULE} />
      </Sonogram>
    ),
  },
  thyroidLobulatedMargin: {
    description: 'Ultrasound of a thyroid nodule with rounded protrusions into the adjacent gland.',
    Drawing: () => (
      <Sonogram>
        <Path
          d="M22 23A7 7 0 0 1 35 18A7.5 7.5 0 0 1 49 19A7 7 0 0 1 59 28A7 7 0 0 1 53 40A8 8 0 0 1 38 42A8 8 0 0 1 24 37A7.2 7.2 0 0 1 22 23Z"
          fill={PALETTE.gray800}
        />
        <Speckle ellipse={NODULE} />
      </Sonogram>
    ),
  },
  thyroidExtrathyroidalExtension: {
    description: 'Ultrasound of a nodule that breaks through the bright thyroid border and invades the strap muscle.',
    Drawing: () => (
      <Sonogram>
        <StrapMuscle />
        <Path
          d="M18 34C18 26 26 22 33 20Q37 18 37 14C36 9 42 7 45 10C47 3 55 4 55 10C62 8 64 14 60 18C59 23 64 27 63 34C62 43 51 48 40 48S18 43 18 34Z"
          fill={PALETTE.gray800}
        />
        <Speckle ellipse={{cx: 43, cy: 29, rx: 20, ry: 19}} />
      </Sonogram>
    ),
  },
  thyroidMacrocalcification: {
    description: 'Ultrasound of a thyroid nodule with a coarse bright focus that casts an acoustic shadow.',
    Drawing: () => (
      <Sonogram>
        <SpeckledEllipse ellipse={NODULE} fill={PALETTE.gray600} />
        <AcousticShadow ellipse={MACROCALCIFICATION} />
        <Path d="M32.5 27L34 23.5 38 22.5 41 20.5 45.5 22.5 47.5 27 43 26.2 38 27.5Z" fill={PALETTE.white} />
      </Sonogram>
    ),
  },
  thyroidRimCalcification: {
    description: 'Ultrasound of a thyroid nodule with bright calcification along its margin.',
    Drawing: () => (
      <Sonogram>
        <SpeckledEllipse ellipse={NODULE} fill={PALETTE.gray600} />
        <Stroke
          d="M19.2 38A24 16 0 1 1 60.8 38M55.4 42.3A24 16 0 0 1 44.2 45.8M35.8 45.8A24 16 0 0 1 26.2 43.1"
          color={PALETTE.white}
          width={2.6}
        />
      </Sonogram>
    ),
  },
  thyroidPunctateFoci: {
    description: 'Ultrasound of a solid thyroid nodule with tiny bright foci that cast no shadow.',
    Drawing: () => (
      <Sonogram>
        <SpeckledEllipse ellipse={NODULE} fill={PALETTE.gray600} />
        <Dots points={PUNCTATE_FOCUS_POINTS} diameter={2.4} color={PALETTE.white} />
      </Sonogram>
    ),
  },
  thyroidCometTail: {
    description: 'Ultrasound of a cystic thyroid nodule with bright foci that have long V-shaped tails.',
    Drawing: () => (
      <Sonogram>
        <Cyst />
        <CometTail x={32} y={21} />
        <CometTail x={48} y={25} />
      </Sonogram>
    ),
  },
};
