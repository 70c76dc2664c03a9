import { range } from 'es-toolkit/math';

export interface ScenePose {
  travelledM: number;
  headingRad: number;
  turnRateRadPerS: number;
}

type Context = CanvasRenderingContext2D | OffscreenCanvasRenderingContext2D;

interface Scene extends ScenePose {
  context: Context;
  width: number;
  height: number;
  horizonY: number;
  focalLengthPx: number;
}

const CAMERA_HEIGHT_M = 2.6;
const NEAR_M = 2;
const FAR_M = 180;
const ROAD_HALF_WIDTH_M = 5;
const DASH_SPACING_M = 12;
const TREE_SPACING_M = 22;
const COLORS = {
  skyTop: '#4F8FCB',
  skyBottom: '#D8E8F0',
  hills: '#7C989E',
  grass: '#66814F',
  road: '#4A4E57',
  marking: '#EEF1F4',
  trunk: '#5B4636',
  foliage: ['#3F6238', '#4A7040', '#365732'],
  carBody: '#D9DDE3',
  carGlass: '#283040',
  tyre: '#20242C',
  tailLight: '#DC2626',
};

/** Projects a point on the ground. `scale` is in pixels per metre. */
function projectPoint(
  scene: Scene,
  lateralM: number,
  depthM: number,
): { x: number; y: number; scale: number } {
  const scale = scene.focalLengthPx / depthM;
  const bendM = scene.turnRateRadPerS * depthM ** 1.5 * 0.2;
  return {
    x: scene.width / 2 + (lateralM + bendM) * scale,
    y: scene.horizonY + CAMERA_HEIGHT_M * scale,
    scale,
  };
}

function fillPolygon(
  context: Context,
  color: string,
  points: { x: number; y: number }[],
): void {
  context.fillStyle = color;
  context.beginPath();
  points.forEach(({ x, y }) => context.lineTo(x, y));
  context.fill();
}

function drawLandscape({
  context,
  width,
  height,
  horizonY,
  focalLengthPx,
  headingRad,
}: Scene): void {
  const sky = context.createLinearGradient(0, 0, 0, horizonY);
  sky.addColorStop(0, COLORS.skyTop);
  sky.addColorStop(1, COLORS.skyBottom);
  context.fillStyle = sky;
  context.fillRect(0, 0, width, horizonY);

  const ridge = range(0, width + 8, 8).map(x => {
    const bearingRad = headingRad + (x - width / 2) / focalLengthPx;
    const elevation =
      0.09 +
      0.04 * Math.sin(bearingRad * 4) +
      0.018 * Math.sin(bearingRad * 11 + 1);
    return { x, y: horizonY - elevation * focalLengthPx };
  });
  fillPolygon(context, COLORS.hills, [
    { x: 0, y: horizonY },
    ...ridge,
    { x: width, y: horizonY },
  ]);
  context.fillStyle = COLORS.grass;
  context.fillRect(0, horizonY, width, height - horizonY);
}

function drawStrip(
  scene: Scene,
  color: string,
  centerM: number,
  widthM: number,
  depthsM: number[],
): void {
  const projectEdge = (side: number): { x: number; y: number }[] =>
    depthsM.map(depthM =>
      projectPoint(
        scene,
        centerM + (side * widthM) / 2,
        Math.max(NEAR_M, depthM),
      ),
    );
  fillPolygon(scene.context, color, [
    ...projectEdge(-1),
    ...projectEdge(1).reverse(),
  ]);
}

function drawRoad(scene: Scene): void {
  const depthsM = range(21).map(index => NEAR_M * 1.3 ** index);
  drawStrip(scene, COLORS.road, 0, 2 * ROAD_HALF_WIDTH_M + 0.6, depthsM);
  for (const side of [-1, 1]) {
    drawStrip(scene, COLORS.marking, side * ROAD_HALF_WIDTH_M, 0.2, depthsM);
    for (const depthM of range(
      -(scene.travelledM % DASH_SPACING_M),
      FAR_M,
      DASH_SPACING_M,
    )) {
      drawStrip(scene, COLORS.marking, (side * ROAD_HALF_WIDTH_M) / 3, 0.14, [
        depthM,
        depthM + 2,
        depthM + 4,
      ]);
    }
  }
}

/** Draws rounded rectangles given in metres, with y upwards from a point on the ground. */
function drawObject(
  scene: Scene,
  lateralM: number,
  depthM: number,
  shapes: [
    color: string,
    centerX: number,
    bottomY: number,
    width: number,
    height: number,
    radius: number,
  ][],
): void {
  const { context } = scene;
  const { x, y, scale } = projectPoint(scene, lateralM, depthM);
  context.setTransform(scale, 0, 0, -scale, x, y);
  for (const [color, centerX, bottomY, width, height, radius] of shapes) {
    context.fillStyle = color;
    context.beginPath();
    context.roundRect(centerX - width / 2, bottomY, width, height, radius);
    context.fill();
  }
  context.resetTransform();
}

function drawTrees(scene: Scene): void {
  const nearestIndex = Math.ceil((scene.travelledM + NEAR_M) / TREE_SPACING_M);
  const farthestIndex = Math.floor((scene.travelledM + FAR_M) / TREE_SPACING_M);
  for (let index = farthestIndex; index >= nearestIndex; index--) {
    const depthM = index * TREE_SPACING_M - scene.travelledM;
    const variation = Math.abs(Math.sin(index * 12.9898));
    const lateralM = (index % 2 === 0 ? 1 : -1) * (10 + 14 * variation);
    scene.context.globalAlpha = Math.min(1, (FAR_M - depthM) / 40);
    drawObject(scene, lateralM, depthM, [
      [COLORS.trunk, 0, 0, 0.45, 2.5, 0],
      [
        COLORS.foliage[index % 3],
        0,
        1.8,
        3.2 + variation,
        4 + 2 * variation,
        2.2,
      ],
    ]);
  }
  scene.context.globalAlpha = 1;
}

function drawLeadingCar(scene: Scene): void {
  drawObject(
    scene,
    0.25 * Math.sin(scene.travelledM / 70),
    17 + 4 * Math.sin(scene.travelledM / 160),
    [
      [COLORS.tyre, -0.68, 0, 0.3, 0.5, 0.06],
      [COLORS.tyre, 0.68, 0, 0.3, 0.5, 0.06],
      [COLORS.carBody, 0, 0.2, 1.85, 0.85, 0.2],
      [COLORS.carBody, 0, 0.7, 1.62, 0.9, 0.3],
      [COLORS.carGlass, 0, 1.02, 1.34, 0.44, 0.14],
      [COLORS.tailLight, -0.66, 0.66, 0.36, 0.16, 0.04],
      [COLORS.tailLight, 0.66, 0.66, 0.36, 0.16, 0.04],
      [COLORS.marking, 0, 0.4, 0.52, 0.14, 0.02],
    ],
  );
}

/** Fills the canvas with the view through the windscreen. */
export function drawRoadScene(context: Context, pose: ScenePose): void {
  const { width, height } = context.canvas;
  const scene: Scene = {
    ...pose,
    context,
    width,
    height,
    horizonY: Math.round(height * 0.46),
    focalLengthPx: Math.max(width, height) * 0.6,
  };
  drawLandscape(scene);
  drawRoad(scene);
  drawTrees(scene);
  drawLeadingCar(scene);
}
