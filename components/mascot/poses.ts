export type OttoPose = 'greeting' | 'speaking' | 'listening' | 'cheering' | 'thinking' | 'sleeping';

export type MouthShape = 'grin' | 'open' | 'smile' | 'flat' | 'small';

export type Eyes =
  | { kind: 'open'; leftPupilX: number; rightPupilX: number; pupilY: number }
  | { kind: 'closed'; path: string };

export type Arm = { path: string; handX: number; handY: number };

type PoseDefinition = {
  tiltDegrees: number;
  eyes: Eyes;
  eyebrowPath?: string;
  mouth: MouthShape;
  arms: [Arm, Arm];
};

const LOWERED_LEFT_ARM: Arm = { path: 'M82 164q-14 6-17 19', handX: 65, handY: 185 };

/** Coordinates are in the 240 × 240 view box of `MascotLayer`. */
export const POSES: Record<OttoPose, PoseDefinition> = {
  greeting: {
    tiltDegrees: -5,
    eyes: { kind: 'open', leftPupilX: 97, rightPupilX: 144, pupilY: 98 },
    mouth: 'grin',
    arms: [LOWERED_LEFT_ARM, { path: 'M158 164q24-2 36-20', handX: 196, handY: 141 }],
  },
  speaking: {
    tiltDegrees: 3,
    eyes: { kind: 'open', leftPupilX: 97, rightPupilX: 143, pupilY: 98 },
    mouth: 'open',
    arms: [LOWERED_LEFT_ARM, { path: 'M158 166q18 8 32 2', handX: 193, handY: 166 }],
  },
  listening: {
    tiltDegrees: -10,
    eyes: { kind: 'open', leftPupilX: 98, rightPupilX: 148, pupilY: 98 },
    mouth: 'smile',
    arms: [LOWERED_LEFT_ARM, { path: 'M158 164q34-10 34-48', handX: 192, handY: 112 }],
  },
  cheering: {
    tiltDegrees: 0,
    eyes: { kind: 'closed', path: 'M83 101q12-17 24 0M133 101q12-17 24 0' },
    mouth: 'grin',
    arms: [
      { path: 'M82 164q-28-4-40-26', handX: 40, handY: 135 },
      { path: 'M158 164q28-4 40-26', handX: 200, handY: 135 },
    ],
  },
  thinking: {
    tiltDegrees: 7,
    eyes: { kind: 'open', leftPupilX: 98, rightPupilX: 148, pupilY: 94 },
    eyebrowPath: 'M135 70q11-7 22 0',
    mouth: 'flat',
    arms: [LOWERED_LEFT_ARM, { path: 'M158 168q6 14-14-12', handX: 141, handY: 152 }],
  },
  sleeping: {
    tiltDegrees: 9,
    eyes: { kind: 'closed', path: 'M83 98q12 11 24 0M133 98q12 11 24 0' },
    mouth: 'small',
    arms: [LOWERED_LEFT_ARM, { path: 'M158 164q14 6 17 19', handX: 175, handY: 185 }],
  },
};
