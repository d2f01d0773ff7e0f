export const WIDTH = 1200;
export const HEIGHT = 800;

export const box = (x: number, y: number, width: number, height: number, fill: string, round = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${round}" fill="${fill}"/>`;

export const oval = (x: number, y: number, across: number, fill: string, down = across) =>
  `<ellipse cx="${x}" cy="${y}" rx="${across}" ry="${down}" fill="${fill}"/>`;

export const shape = (path: string, fill: string) => `<path d="${path}" fill="${fill}"/>`;

export const at = (x: number, y: number, scale: number, ...parts: string[]) =>
  `<g transform="translate(${x} ${y}) scale(${scale})">${parts.join('')}</g>`;

export const repeat = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

export const SHADE = '#1e293b22';
export const WHITE = '#fbfaf6';
export const SLATE = '#3f4b5b';
export const LEAVES = ['#4f8f5b', '#67a368', '#3d7a55'] as const;

export const tree = (x: number, y: number, scale: number) =>
  at(
    x,
    y,
    scale,
    box(-9, -130, 18, 130, '#6d5140'),
    oval(-48, -160, 62, LEAVES[2]),
    oval(46, -170, 66, LEAVES[0]),
    oval(-4, -228, 72, LEAVES[1]),
  );

export const bush = (x: number, y: number, scale: number) =>
  at(
    x,
    y,
    scale,
    oval(-32, -20, 30, LEAVES[2]),
    oval(30, -18, 28, LEAVES[0]),
    oval(0, -32, 36, LEAVES[1]),
  );

export const cloud = (x: number, y: number, scale: number) =>
  `<g opacity=".75">${at(x, y, scale, box(0, 0, 190, 44, '#fff', 22), oval(66, 4, 36, '#fff'), oval(116, 8, 28, '#fff'))}</g>`;

/** A window with a glazing bar each way. */
export const pane = (x: number, y: number, width: number, height: number, glass: string) =>
  at(
    x,
    y,
    1,
    box(-6, -6, width + 12, height + 12, WHITE),
    box(0, 0, width, height, glass),
    shape(`M0 0H${width * 0.7}L0 ${height * 0.7}Z`, '#ffffff38'),
    box(width / 2 - 2, 0, 4, height, WHITE),
    box(0, height / 2 - 2, width, 4, WHITE),
    box(-10, height + 6, width + 20, 6, SHADE),
  );
