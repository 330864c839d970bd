/** An ellipse that fades out toward its edge. Its center and size are percentages of the background. */
export type Glow = { color: string; x: number; y: number; width: number; height: number };

export type AnimatedBackground = {
  id: string;
  name: string;
  /** The source of the tones of buttons and panels. */
  seedColor: string;
  baseColor: string;
  glows: Glow[];
};

// Each background is either dark or light throughout, so that one text color is readable wherever a glow drifts.
export const ANIMATED_BACKGROUNDS: [AnimatedBackground, ...AnimatedBackground[]] = [
  {
    id: 'dusk',
    name: 'Dusk',
    seedColor: '#6a55d0',
    baseColor: '#17142b',
    glows: [
      { color: '#53308a', x: 0, y: 45, width: 190, height: 130 },
      { color: '#a54a28', x: 92, y: 0, width: 190, height: 105 },
      { color: '#4d1f52', x: 95, y: 100, width: 140, height: 70 },
    ],
  },
  {
    id: 'aurora',
    name: 'Aurora',
    seedColor: '#19b98a',
    baseColor: '#06202a',
    glows: [
      { color: '#0b7552', x: 90, y: 80, width: 200, height: 130 },
      { color: '#096a75', x: 5, y: 8, width: 190, height: 100 },
      { color: '#4a3596', x: 105, y: 2, width: 130, height: 65 },
    ],
  },
  {
    id: 'ocean',
    name: 'Ocean',
    seedColor: '#2f86f0',
    baseColor: '#081a42',
    glows: [
      { color: '#1462c4', x: 95, y: 90, width: 210, height: 140 },
      { color: '#076d8c', x: 10, y: 0, width: 180, height: 90 },
      { color: '#2a35a3', x: 0, y: 70, width: 130, height: 80 },
    ],
  },
  {
    id: 'bloom',
    name: 'Bloom',
    seedColor: '#d6457a',
    baseColor: '#fdd9cf',
    glows: [
      { color: '#ffe6a3', x: 95, y: 90, width: 200, height: 130 },
      { color: '#f9a8bf', x: 5, y: 5, width: 200, height: 120 },
      { color: '#dfc2fb', x: 105, y: 15, width: 120, height: 65 },
    ],
  },
  {
    id: 'ember',
    name: 'Ember',
    seedColor: '#f0682a',
    baseColor: '#220c10',
    glows: [
      { color: '#b23c10', x: 35, y: 102, width: 220, height: 120 },
      { color: '#8f1638', x: 95, y: 10, width: 180, height: 110 },
      { color: '#6b3408', x: -5, y: 15, width: 110, height: 60 },
    ],
  },
  {
    id: 'nebula',
    name: 'Nebula',
    seedColor: '#a04ae0',
    baseColor: '#0f0b26',
    glows: [
      { color: '#9c2287', x: 8, y: 92, width: 180, height: 110 },
      { color: '#4a32c4', x: 88, y: 10, width: 190, height: 115 },
      { color: '#0c5a80', x: 105, y: 85, width: 110, height: 60 },
    ],
  },
  {
    id: 'meadow',
    name: 'Meadow',
    seedColor: '#2c9a62',
    baseColor: '#dcf3d6',
    glows: [
      { color: '#9be0bd', x: 8, y: 88, width: 200, height: 130 },
      { color: '#f6f0a0', x: 92, y: 5, width: 190, height: 105 },
      { color: '#aee6e6', x: -5, y: 5, width: 120, height: 65 },
    ],
  },
  {
    id: 'daybreak',
    name: 'Daybreak',
    seedColor: '#4470d8',
    baseColor: '#dfe6fc',
    glows: [
      { color: '#a5cdfb', x: 12, y: 2, width: 210, height: 125 },
      { color: '#ffd2b0', x: 80, y: 100, width: 200, height: 110 },
      { color: '#d2c0fa', x: 105, y: 30, width: 120, height: 75 },
    ],
  },
];

/** An unknown `animationId`, which a backup can bring, yields the first background. */
export function getAnimatedBackground(animationId: string | null): AnimatedBackground {
  return ANIMATED_BACKGROUNDS.find(({ id }) => id === animationId) ?? ANIMATED_BACKGROUNDS[0];
}
