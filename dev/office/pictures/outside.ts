import type { Dice } from '../../Dice';
import {
  at,
  box,
  bush,
  cloud,
  HEIGHT,
  oval,
  pane,
  repeat,
  SHADE,
  shape,
  SLATE,
  tree,
  WHITE,
  WIDTH,
} from './shapes';

const GROUND = 620;

const WEATHER = [
  { top: '#7db9e8', low: '#dff0fa', glass: '#8fb6d1' },
  { top: '#8ec9dd', low: '#f6f1dc', glass: '#86aec4' },
  { top: '#8fa6d6', low: '#fcd9b8', glass: '#fbd98a' },
];
const PAINTS = ['#f0c8b4', '#b9d5c9', '#f3dfa2', '#b7cde3', '#e9b8b8', '#efe6d5', '#c9836a'];
const STONES = ['#e8dfd0', '#c48168', '#d9c3a0', '#cfd6db'];
const DOORS = ['#1f5f5b', '#a63d40', '#27406b', '#d9a03f'];

function outdoors(dice: Dice, draw: (glass: string) => string[]) {
  const { top, low, glass } = dice.pick(WEATHER);
  return [
    `<linearGradient id="sky" x2="0" y2=".7"><stop stop-color="${top}"/><stop offset="1" stop-color="${low}"/></linearGradient>`,
    box(0, 0, WIDTH, HEIGHT, 'url(#sky)'),
    repeat(3, (index) =>
      cloud(index * 420 + dice.int(-60, 160), dice.int(70, 220), dice.int(7, 12) / 10),
    ),
    shape(`M0 480Q${dice.int(150, 400)} 380 600 470T1200 440V800H0Z`, '#a9c9a8'),
    box(0, GROUND - 30, WIDTH, 300, '#86b874'),
    ...draw(glass),
  ].join('');
}

const street =
  box(0, GROUND, WIDTH, 64, '#d8d5ce') +
  box(0, GROUND + 64, WIDTH, 200, '#69727e') +
  repeat(6, (index) => box(40 + index * 210, 746, 110, 8, '#e9e6df'));

const door = (x: number, paint: string) =>
  at(
    x,
    GROUND,
    1,
    box(-8, -146, 76, 146, WHITE),
    box(0, -114, 60, 114, paint),
    box(0, -139, 60, 19, '#fbe7b0'),
    oval(49, -56, 4, '#f3d27a'),
  );

const roof = (x: number, y: number, width: number, slope: number) =>
  box(x + width * 0.7, y - 112, 34, 70, '#a9654f') +
  shape(`M${x} ${y}l${slope} -76H${x + width - slope}l${slope} 76Z`, SLATE);

export const terrace = (dice: Dice) =>
  outdoors(dice, (glass) => {
    const first = dice.int(0, PAINTS.length);
    const house = (index: number) =>
      at(
        index * 270 - 75,
        0,
        1,
        box(0, 280, 270, GROUND - 280, PAINTS[(first + index) % PAINTS.length] ?? WHITE),
        roof(0, 280, 270, 0),
        box(0, 274, 270, 14, WHITE),
        box(267, 204, 3, GROUND - 204, SHADE),
        pane(40, 324, 60, 96, glass),
        pane(160, 324, 60, 96, glass),
        pane(136, 476, 104, 96, glass),
        door(40, dice.pick(DOORS)),
        bush(190, GROUND, 0.75),
      );
    return [street, repeat(5, house), tree(dice.pick([190, 1005]), GROUND + 44, 1.15)];
  });

export const villa = (dice: Dice) =>
  outdoors(dice, (glass) => {
    const paint = dice.pick(PAINTS);
    return [
      tree(150, GROUND, 1.35),
      tree(1090, GROUND, 1.1),
      box(820, 470, 190, GROUND - 470, paint) + box(820, 470, 190, GROUND - 470, SHADE),
      box(810, 456, 214, 18, SLATE) + box(858, 506, 126, GROUND - 506, WHITE),
      box(330, 290, 500, GROUND - 290, paint),
      roof(306, 290, 548, 90) + box(330, 290, 500, 12, SHADE),
      shape('M480 304L580 196L680 304Z', WHITE) +
        shape('M500 304L580 218L660 304Z', paint) +
        oval(580, 272, 15, glass),
      repeat(3, (index) => pane(384 + index * 160, 330, 72, 92, glass)),
      pane(370, 480, 110, 96, glass) + pane(680, 480, 110, 96, glass),
      door(550, dice.pick(DOORS)),
      shape(`M542 ${GROUND}h76L690 800H470Z`, '#e6dcc8') +
        shape(`M858 ${GROUND}h126L1130 800H890Z`, '#cfcac0'),
      [360, 460, 700, 795].map((x) => bush(x, GROUND + 14, 0.85)).join(''),
    ];
  });

function block(dice: Dice, x: number, bays: number, floors: number, glass: string) {
  const [width, top] = [bays * 110 + 30, GROUND - floors * 88 - 24];
  const bay = (index: number) =>
    at(
      x + 34 + (index % bays) * 110,
      top + 28 + Math.floor(index / bays) * 88,
      1,
      box(-3, -3, 78, 66, SLATE),
      box(0, 0, 72, 60, dice.chance(0.25) ? '#f7e8c0' : glass),
      box(35, 0, 3, 60, SLATE),
      (index % bays) % 2 ? '' : box(-12, 34, 96, 28, '#ffffff70') + box(-14, 60, 100, 8, WHITE),
    );
  return (
    box(x, top, width, GROUND - top, dice.pick(STONES)) +
    box(x - 8, top - 12, width + 16, 14, SLATE) +
    box(x + width - 12, top, 12, GROUND - top, SHADE) +
    repeat(bays * floors, bay)
  );
}

export const flats = (dice: Dice) =>
  outdoors(dice, (glass) => [
    block(dice, 130, 3, dice.int(3, 4), glass),
    block(dice, 820, 2, dice.int(2, 4), glass),
    block(dice, 460, 3, dice.int(4, 5), glass),
    street,
    dice.chance(0.5)
      ? box(0, GROUND + 30, WIDTH, 200, '#5d9bb8') +
        repeat(16, () =>
          box(dice.int(0, 1150), dice.int(665, 790), dice.int(50, 130), 5, '#ffffff50', 3),
        )
      : '',
    [70, 455, 1130].map((x) => tree(x, GROUND + 16, dice.int(55, 85) / 100)).join(''),
  ]);

export const shop = (dice: Dice) =>
  outdoors(dice, (glass) => {
    const paint = dice.pick(DOORS);
    const stripe = (index: number) =>
      box(330 + index * 45, 412, 45, 56, index % 2 ? WHITE : paint) +
      oval(352.5 + index * 45, 468, 22.5, index % 2 ? WHITE : paint, 14);
    return [
      block(dice, -20, 3, 3, glass) + block(dice, 860, 3, 4, glass),
      box(340, 190, 520, GROUND - 190, dice.pick(PAINTS)) + box(328, 176, 544, 18, WHITE),
      repeat(4, (index) => pane(386 + index * 122, 236, 62, 96, glass)),
      box(340, 370, 520, GROUND - 370, paint) + box(520, 385, 160, 12, '#f3d27a', 6),
      box(366, 470, 330, 124, '#fbe7b0') +
        box(528, 470, 6, 124, paint) +
        box(730, 470, 100, 150, glass),
      repeat(12, stripe),
      street,
      bush(400, GROUND + 10, 0.7) + bush(660, GROUND + 10, 0.7) + tree(1040, GROUND + 44, 1),
    ];
  });

export const plot = (dice: Dice) =>
  outdoors(dice, () => [
    shape('M0 540Q400 450 800 520T1200 500V800H0Z', '#9cc47c'),
    repeat(8, (index) => tree(index * 165 + dice.int(0, 70), 540, dice.int(35, 65) / 100)),
    shape('M0 640Q500 540 1200 630V800H0Z', '#b7cf7e'),
    shape('M560 590Q640 660 470 800H760Q720 660 600 590Z', '#e2d3ac'),
    tree(dice.pick([200, 1000]), 660, 1.5),
    [0, 750]
      .map(
        (x) =>
          box(x, 668, 450, 9, '#9a7655') +
          box(x, 700, 450, 9, '#9a7655') +
          repeat(5, (index) => box(x + index * 109, 648, 14, 90, '#85644a', 3)),
      )
      .join(''),
  ]);
