// Flat illustrations, 120 x 160 units, for demo photos and the preview's camera.

const drawBox = (x, y, width, height, fill, radius = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
const drawLine = (path, stroke, width) =>
  `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round"/>`;
const drawRoom = (wall, floor) => drawBox(0, 0, 120, 160, wall) + drawBox(0, 116, 120, 44, floor);
const drawWindow = (x, y) =>
  drawBox(x, y, 36, 32, "#fff") + drawBox(x + 2, y + 2, 32, 28, "#cfe6f5");

const BEDROOM = [
  drawRoom("#dfe7ee", "#c3a47c"),
  drawBox(46, 40, 28, 16, "#fff"),
  drawBox(48, 42, 24, 12, "#f3c7a0"),
  drawBox(26, 64, 68, 28, "#8a6f52", 3),
  drawBox(20, 86, 80, 32, "#fff", 4),
  drawBox(32, 77, 26, 12, "#f7f3ea", 4),
  drawBox(62, 77, 26, 12, "#f7f3ea", 4),
  drawBox(20, 99, 80, 20, "#5b8f99", 4),
];

const SCENES = {
  kitchen: [
    drawRoom("#efe7dc", "#b99b74"),
    drawWindow(72, 42),
    drawBox(8, 42, 23, 22, "#6b9088", 1),
    drawBox(32, 42, 23, 22, "#6b9088", 1),
    drawLine("M88 83v-7h6", "#64748b", 2),
    drawBox(0, 83, 120, 5, "#fff"),
    ...[0, 30, 60, 90].map((x) => drawBox(x + 0.4, 88, 29.2, 28, "#6b9088")),
  ],
  bathroom: [
    drawRoom("#dcecea", "#aebbc4"),
    drawBox(16, 42, 28, 32, "#f4fafc", 8),
    drawLine("M29 84v-6h5", "#64748b", 2),
    drawBox(12, 84, 36, 7, "#fff", 3),
    drawBox(15, 91, 30, 26, "#a98a68"),
    drawLine("M108 92V46h-12v4", "#64748b", 2),
    drawBox(58, 92, 58, 26, "#fff", 7),
    drawBox(64, 58, 14, 24, "#5b8f99", 1),
  ],
  bedroom: BEDROOM,
  livingRoom: [
    drawRoom("#f1e9df", "#b99b74"),
    drawWindow(36, 38),
    drawBox(16, 78, 76, 26, "#5f7f9b", 6),
    drawBox(10, 94, 88, 24, "#7394b0", 6),
    drawBox(24, 83, 16, 13, "#f3c7a0", 3),
    drawLine("M109 117V66", "#475569", 1.5),
    drawBox(102, 56, 14, 12, "#fde9b8", 2),
  ],
  outside: [
    drawRoom("#cfe6f5", "#a98a68"),
    drawBox(0, 84, 120, 32, "#7fb0c9"),
    drawBox(84, 42, 16, 16, "#fde9b8", 8),
    drawBox(0, 90, 120, 3, "#fff"),
    ...[6, 24, 42, 60, 78, 96, 114].map((x) => drawBox(x, 90, 2.5, 26, "#fff")),
    drawBox(14, 88, 22, 22, "#5e9469", 11),
    drawBox(18, 107, 14, 14, "#c9764f", 2),
  ],
  damage: [...BEDROOM, drawLine("M38 64l-3 4 4 3-4 4 2 2", "#2d2114", 1.4)],
  receipt: [
    drawBox(0, 0, 120, 160, "#b99b74"),
    drawBox(28, 12, 64, 132, "#fff"),
    drawLine("M46 28h28", "#334155", 4),
    ...[48, 60, 72, 84].map((y) => drawLine(`M36 ${y}h28m10 0h10`, "#94a3b8", 2)),
    drawLine("M36 108h16m18 0h14", "#334155", 4),
  ],
};

const CLUTTER = [
  drawBox(22, 118, 20, 5, "#d98c7a", 2),
  drawBox(76, 112, 9, 11, "#e8d9a8", 1),
  drawBox(54, 121, 14, 4, "#fff", 2),
  drawBox(0, 0, 120, 160, "#4b463c40"),
];

/** An SVG of 1200 x 1600 pixels. `stamp` is `{houseName, timeText}`. */
export const drawScene = (name, { isUntidy = false, stamp } = {}) => {
  const stampShapes = stamp && [
    drawBox(0, 150, 120, 10, "#0f172acc"),
    `<g fill="#fff" font-family="sans-serif" font-size="3.8" font-weight="600"><text x="4" y="156.4">${stamp.houseName}</text>`,
    `<text x="116" y="156.4" text-anchor="end">${stamp.timeText}</text></g>`,
  ];
  const shapes = [SCENES[name], isUntidy && CLUTTER, stampShapes].filter(Boolean).flat();
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1600" viewBox="0 0 120 160">${shapes.join("")}</svg>`;
};
