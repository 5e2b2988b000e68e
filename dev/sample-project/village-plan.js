// Coordinates are `[east, north]` in meters from the village center.

/** Each street starts at its lowest point, so that its sewer drains into an earlier street. */
export const STREETS = [
  {
    name: "Hauptstraße",
    kind: "main",
    controlPoints: [
      [-290, -70],
      [-200, -48],
      [-100, -12],
      [0, 0],
      [100, -8],
      [195, 14],
      [290, 62],
    ],
  },
  {
    name: "Kirchgasse",
    kind: "local",
    controlPoints: [
      [0, 0],
      [-2, 96],
      [-16, 190],
      [6, 280],
      [40, 350],
    ],
  },
  {
    name: "Mühlweg",
    kind: "local",
    controlPoints: [
      [0, 0],
      [4, -96],
      [26, -185],
      [18, -262],
      [-16, -340],
    ],
  },
  {
    name: "Lindenstraße",
    kind: "local",
    controlPoints: [
      [-2, 96],
      [90, 88],
      [165, 106],
      [225, 140],
    ],
  },
  {
    name: "Schulstraße",
    kind: "local",
    controlPoints: [
      [-2, 96],
      [-110, 82],
      [-180, 62],
      [-245, 42],
    ],
  },
  {
    name: "Am Rebberg",
    kind: "local",
    controlPoints: [
      [-16, 190],
      [60, 186],
      [125, 196],
      [175, 224],
    ],
  },
  {
    name: "Im Winkel",
    kind: "local",
    controlPoints: [
      [-16, 190],
      [-90, 184],
      [-160, 168],
    ],
  },
  {
    name: "Gartenstraße",
    kind: "local",
    controlPoints: [
      [4, -96],
      [-80, -108],
      [-150, -134],
      [-215, -152],
    ],
  },
  {
    name: "Brunnenweg",
    kind: "local",
    controlPoints: [
      [4, -96],
      [100, -104],
      [175, -92],
      [240, -68],
    ],
  },
];

export const STREAM = {
  name: "Mühlbach",
  controlPoints: [
    [330, -170],
    [230, -196],
    [130, -262],
    [18, -268],
    [-90, -236],
    [-200, -262],
    [-330, -236],
  ],
};

/** Later areas are drawn over earlier ones. */
export const LAND_AREAS = [
  {
    use: "meadow",
    ring: [
      [-330, -660],
      [330, -660],
      [330, 660],
      [-330, 660],
    ],
  },
  {
    use: "field",
    ring: [
      [-330, -660],
      [-190, -660],
      [-176, -290],
      [-330, -268],
    ],
  },
  {
    use: "field",
    ring: [
      [-184, -660],
      [-76, -660],
      [-66, -272],
      [-170, -288],
    ],
  },
  {
    use: "field",
    ring: [
      [70, -660],
      [196, -660],
      [182, -268],
      [84, -304],
    ],
  },
  {
    use: "field",
    ring: [
      [202, -660],
      [330, -660],
      [330, -204],
      [188, -264],
    ],
  },
  {
    use: "vineyard",
    name: "Rebberg",
    ring: [
      [70, 246],
      [150, 268],
      [236, 214],
      [330, 150],
      [330, 660],
      [130, 660],
    ],
  },
  {
    use: "forest",
    name: "Eichwald",
    ring: [
      [-330, 110],
      [-262, 128],
      [-216, 206],
      [-150, 242],
      [-84, 250],
      [-58, 330],
      [-10, 396],
      [70, 470],
      [190, 500],
      [330, 480],
      [330, 660],
      [-330, 660],
    ],
  },
  {
    use: "forest",
    name: "Hardtwald",
    ring: [
      [-330, -660],
      [330, -660],
      [330, -440],
      [210, -470],
      [110, -540],
      [-20, -520],
      [-150, -560],
      [-260, -500],
      [-330, -510],
    ],
  },
  {
    use: "water",
    name: "Mühlweiher",
    isRounded: true,
    ring: [
      [112, -262],
      [140, -270],
      [176, -244],
      [186, -214],
      [160, -204],
      [122, -226],
    ],
  },
];
