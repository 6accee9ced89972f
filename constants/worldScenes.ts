import type { WorldId } from '@/domain/adventure';

import type { PictureName } from './pictures';

/** Scene coordinates. A scene is stretched to fill the screen. */
export const SCENE_WIDTH = 390;
export const SCENE_HEIGHT = 760;

export type ScenePoint = { x: number; y: number };

type SceneShape = {
  path: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  opacity?: number;
};

export type WorldScene = {
  sky: [string, string, ...string[]];
  isDark: boolean;
  /** Drawn in order, behind the trail. */
  shapes: SceneShape[];
  trail: { color: string; edgeColor: string; start: ScenePoint; stops: ScenePoint[] };
  scenery: [picture: PictureName, x: number, y: number, size: number][];
};

function createEllipsePath(x: number, y: number, radiusX: number, radiusY = radiusX): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0`;
}

/** Scatters `count` dots between the heights `top` and `bottom`. */
function createDotsPath(count: number, top: number, bottom: number, radius: number): string {
  return Array.from({ length: count }, (_, index) => {
    const x = ((index * 0.755 + 0.1) % 1) * SCENE_WIDTH;
    const y = top + ((index * index * 0.37 + index * 0.57) % 1) * (bottom - top);
    return createEllipsePath(x, y, radius);
  }).join('');
}

function createPineRowPath(baseY: number, spacing: number): string {
  const trees = Array.from({ length: Math.ceil(SCENE_WIDTH / spacing) + 1 }, (_, index) => {
    const tier = spacing * (0.55 + ((index * 0.618) % 1) * 0.4);
    const [outward, inward] = [spacing * 0.4, spacing * 0.18];
    const rightSide = `l${outward} ${tier}h${-inward}`.repeat(2) + `l${outward} ${tier}`;
    const leftSide = `l${outward} ${-tier}h${-inward}`.repeat(2);
    return `M${index * spacing} ${baseY - 3 * tier}${rightSide}h${4 * inward - 6 * outward}${leftSide}z`;
  });
  return `${trees.join('')}M0 ${baseY - 1}H390V760H0z`;
}

function createCloudBankPath(baseY: number, startX: number): string {
  const puffs = 'a44 40 0 0 1 74 -12a34 30 0 0 1 58 16a40 34 0 0 1 62 -4'.repeat(3);
  return `M${startX} ${baseY}${puffs}V760H${startX}z`;
}

const RAINBOW_COLORS = ['#FF6B7A', '#FFA24C', '#FFDE59', '#6FDB8F', '#58B7FF', '#A583FF'];

export const WORLD_SCENES: Record<WorldId, WorldScene> = {
  meadow: {
    sky: ['#BFE3FF', '#F3F1D8', '#F3F1D8'],
    isDark: false,
    shapes: [
      { path: 'M0 246C70 212 120 230 170 258s130 26 220-18V760H0z', fill: '#C3EBB0' },
      { path: 'M0 306c80-40 150-30 230-2s120 24 160 14V760H0z', fill: '#A0DE7C' },
      { path: 'M0 410c110 24 220-50 390-26V760H0z', fill: '#8DD66F' },
      { path: 'M0 508c90-44 170 6 250 10s110-4 140-14V760H0z', fill: '#70C96C' },
      { path: 'M0 662c100-36 200-20 390-36V760H0z', fill: '#57BC67' },
      {
        path: createEllipsePath(338, 640, 92, 36),
        fill: '#74CBF7',
        stroke: '#CDEFB4',
        strokeWidth: 8,
      },
      {
        path: 'M280 646q10-5 20 0M346 660q10-5 20 0',
        stroke: '#FFFFFF',
        strokeWidth: 3,
        opacity: 0.7,
      },
    ],
    trail: {
      color: '#FFF0C2',
      edgeColor: '#E9C583',
      start: { x: 160, y: 800 },
      stops: [
        { x: 110, y: 655 },
        { x: 272, y: 545 },
        { x: 116, y: 432 },
        { x: 266, y: 318 },
      ],
    },
    scenery: [
      ['sun', 326, 212, 62],
      ['cloud', 212, 214, 64],
      ['tree', 40, 288, 96],
      ['tree', 108, 284, 64],
      ['evergreenTree', 364, 290, 60],
      ['butterfly', 36, 384, 38],
      ['sunflower', 352, 432, 56],
      ['sunflower', 312, 448, 38],
      ['mushroom', 32, 556, 38],
      ['tulip', 72, 568, 40],
      ['duck', 330, 626, 48],
      ['blossom', 250, 720, 34],
      ['tulip', 344, 722, 36],
      ['ladybug', 28, 736, 26],
    ],
  },
  moonlight: {
    sky: ['#0D1240', '#5540A8', '#5540A8'],
    isDark: true,
    shapes: [
      { path: createDotsPath(40, 10, 280, 1.3), fill: '#FFFFFF', opacity: 0.8 },
      { path: createPineRowPath(340, 34), fill: '#2C2C7A' },
      { path: createPineRowPath(420, 52), fill: '#1E2A66' },
      { path: 'M0 440c120-44 240-30 390 0V760H0z', fill: '#1B3A66' },
      { path: 'M0 560c130 30 250-50 390-20V760H0z', fill: '#17466A' },
      { path: 'M0 680c120-40 260 10 390-14V760H0z', fill: '#12395A' },
      {
        path: createEllipsePath(56, 672, 88, 30),
        fill: '#3B62C4',
        stroke: '#24558A',
        strokeWidth: 7,
      },
      { path: 'M40 664h44M54 674h40M38 684h26', stroke: '#FFF3B0', strokeWidth: 3, opacity: 0.7 },
      { path: createDotsPath(14, 390, 740, 8), fill: '#F4FF8A', opacity: 0.14 },
      { path: createDotsPath(14, 390, 740, 2.4), fill: '#F4FF8A' },
    ],
    trail: {
      color: '#B9B4F2',
      edgeColor: '#6F68C4',
      start: { x: 220, y: 800 },
      stops: [
        { x: 274, y: 655 },
        { x: 120, y: 545 },
        { x: 272, y: 436 },
        { x: 132, y: 326 },
      ],
    },
    scenery: [
      ['crescentMoon', 316, 222, 76],
      ['star', 52, 216, 22],
      ['sparkles', 212, 220, 30],
      ['evergreenTree', 26, 446, 96],
      ['mushroom', 78, 476, 26],
      ['evergreenTree', 372, 540, 104],
      ['log', 318, 574, 42],
      ['bat', 250, 290, 38],
      ['mushroom', 362, 732, 36],
      ['mushroom', 138, 728, 28],
      ['rock', 28, 622, 40],
    ],
  },
  rainbow: {
    sky: ['#9FD4FF', '#F9CFF0', '#FFE2C4'],
    isDark: false,
    shapes: [
      ...RAINBOW_COLORS.map((stroke, index) => ({
        path: createEllipsePath(195, 470, 250 - index * 15, 262 - index * 15),
        stroke,
        strokeWidth: 16,
      })),
      { path: createCloudBankPath(440, -60), fill: '#E5D9FF' },
      { path: createCloudBankPath(556, -130), fill: '#F5ECFF' },
      { path: createCloudBankPath(676, -20), fill: '#FFFFFF' },
    ],
    trail: {
      color: '#FFD3EA',
      edgeColor: '#F59BCB',
      start: { x: 200, y: 800 },
      stops: [
        { x: 116, y: 655 },
        { x: 270, y: 550 },
        { x: 118, y: 445 },
        { x: 236, y: 340 },
      ],
    },
    scenery: [
      ['sun', 300, 196, 50],
      ['cloud', 44, 232, 72],
      ['cloud', 356, 236, 56],
      ['butterfly', 340, 456, 38],
      ['kite', 38, 560, 52],
      ['avatarUnicorn', 328, 680, 66],
      ['sparkles', 264, 724, 30],
      ['gem', 34, 730, 28],
      ['star', 112, 340, 26],
    ],
  },
};
