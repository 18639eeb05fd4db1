import {Ellipse, Path} from 'react-native-svg';
import {createDashesPath, distributePoints, VIEW_BOX_HEIGHT} from './geometry';
import {PALETTE} from './palette';
import {Background, Stroke} from './shapes';

const AREA_PER_SPECKLE = 26;
const SPECKLE_LENGTH = 1.5;
const ARTIFACT_LAYER_OFFSETS = [-1.5, 0.5, 2.5];

function createSpecklePath(ellipse) {
  const speckleCount = Math.round((Math.PI * ellipse.rx * ellipse.ry) / AREA_PER_SPECKLE);
  const insetEllipse = {...ellipse, rx: ellipse.rx - SPECKLE_LENGTH, ry: ellipse.ry - SPECKLE_LENGTH};
  return createDashesPath(distributePoints(insetEllipse, speckleCount), SPECKLE_LENGTH);
}

const BACKGROUND_SPECKLE_PATH = createSpecklePath({cx: 40, cy: 30, rx: 52, ry: 45});

export function Sonogram({children}) {
  return (
    <>
      <Background fill={PALETTE.gray400} />
      <Stroke d={BACKGROUND_SPECKLE_PATH} color={PALETTE.white} width={0.7} strokeOpacity={0.14} />
      {children}
    </>
  );
}

export function Speckle({ellipse}) {
  return <Stroke d={createSpecklePath(ellipse)} color={PALETTE.gray400} width={0.7} strokeOpacity={0.35} />;
}

export function SpeckledEllipse({ellipse, fill}) {
  return (
    <>
      <Ellipse {...ellipse} fill={fill} />
      <Speckle ellipse={ellipse} />
    </>
  );
}

function PosteriorArtifact({ellipse: {cx, cy, rx}, fill, layerOpacity}) {
  return ARTIFACT_LAYER_OFFSETS.map(offset => (
    <Path
      key={offset}
      d={`M${cx - rx} ${cy}H${cx + rx}L${cx + rx + offset} ${VIEW_BOX_HEIGHT}H${cx - rx - offset}Z`}
      fill={fill}
      fillOpacity={layerOpacity}
    />
  ));
}

export function AcousticShadow({ellipse}) {
  return <PosteriorArtifact ellipse={ellipse} fill={PALETTE.black} layerOpacity={0.5} />;
}

export function AcousticEnhancement({ellipse}) {
  return <PosteriorArtifact ellipse={ellipse} fill={PALETTE.white} layerOpacity={0.08} />;
}
