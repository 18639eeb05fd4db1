export const VIEW_BOX_WIDTH = 80;
export const VIEW_BOX_HEIGHT = 60;

const GOLDEN_ANGLE_RADIANS = Math.PI * (3 - Math.sqrt(5));

function getEllipsePoint({cx, cy, rx, ry}, angleRadians, radiusScale) {
  return [cx + rx * radiusScale * Math.cos(angleRadians), cy + ry * radiusScale * Math.sin(angleRadians)];
}

function getContourPoints(ellipse, radiusScales) {
  const stepRadians = (2 * Math.PI) / radiusScales.length;
  return radiusScales.map((radiusScale, index) => getEllipsePoint(ellipse, index * stepRadians, radiusScale));
}

function formatPoint([x, y]) {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Returns `pointCount` [x, y] pairs that cover `ellipse` evenly. */
export function distributePoints(ellipse, pointCount) {
  return Array.from({length: pointCount}, (_, index) =>
    getEllipsePoint(ellipse, index * GOLDEN_ANGLE_RADIANS, Math.sqrt((index + 0.5) / pointCount)),
  );
}

/** Returns path data with a horizontal segment of `dashLength` centered on each of `points`. */
export function createDashesPath(points, dashLength) {
  return points.map(([x, y]) => `M${formatPoint([x - dashLength / 2, y])}h${dashLength}`).join('');
}

/** Returns a polygon with one vertex per entry of `radiusScales`; a scale of 1 lies on `ellipse`. */
export function createAngularContour(ellipse, radiusScales) {
  return `M${getContourPoints(ellipse, radiusScales).map(formatPoint).join('L')}Z`;
}

/** Returns a closed quadratic spline whose control points are the vertices of `createAngularContour`. */
export function createRoundedContour(ellipse, radiusScales) {
  const controlPoints = getContourPoints(ellipse, radiusScales);
  const midpoints = controlPoints.map(([x, y], index) => {
    const [nextX, nextY] = controlPoints[(index + 1) % controlPoints.length];
    return [(x + nextX) / 2, (y + nextY) / 2];
  });
  const segments = controlPoints.map((point, index) => `Q${formatPoint(point)} ${formatPoint(midpoints[index])}`);
  return `M${formatPoint(midpoints[midpoints.length - 1])}${segments.join('')}Z`;
}
