import type { Dice } from '../../Dice';
import {
  at,
  box,
  HEIGHT,
  LEAVES,
  oval,
  pane,
  repeat,
  SHADE,
  shape,
  SLATE,
  WHITE,
  WIDTH,
} from './shapes';

const FLOOR = 610;
const OAK = '#b98a5e';

const WALLS = ['#ece5d8', '#dbe5df', '#dde4ec', '#f1ded3'];
const FABRICS = ['#3f6f6a', '#c9774f', '#47608a', '#c9a04a', '#8a9a7b'];

const room = (dice: Dice, draw: (fabric: string) => string[]) =>
  [
    box(0, 0, WIDTH, HEIGHT, dice.pick(WALLS)),
    box(0, 0, WIDTH, 34, WHITE),
    box(0, FLOOR, WIDTH, 200, dice.pick(['#d6b48c', '#c39a6f', '#dcc7a8'])),
    repeat(4, (index) => box(0, FLOOR + 30 + index * 44, WIDTH, 2, SHADE)),
    box(0, FLOOR - 22, WIDTH, 22, WHITE),
    ...draw(dice.pick(FABRICS)),
  ].join('');

const view = (x: number, width: number, height: number) =>
  pane(x, 150, width, height, '#bfe0f2') +
  shape(
    `M${x} ${150 + height}v-30q${width / 4} -60 ${width / 2} -14t${width / 2} -14v58Z`,
    '#8fbf8a',
  );

const curtains = (x: number, width: number) =>
  box(x - 60, 118, width + 120, 8, SLATE, 4) +
  box(x - 50, 126, 62, 450, '#f7f2e8', 8) +
  box(x + width - 12, 126, 62, 450, '#f7f2e8', 8);

const pendant = (x: number, drop: number, fill: string) =>
  at(
    x,
    drop,
    1,
    box(-2, 34 - drop, 4, drop - 34, SLATE),
    oval(0, 48, 14, '#fde9a8'),
    shape('M-48 48a48 48 0 0 1 96 0Z', fill),
  );

const plant = (x: number, y: number, scale: number) =>
  at(
    x,
    y,
    scale,
    repeat(
      5,
      (index) =>
        `<g transform="rotate(${index * 22 - 44} 0 -60)">${oval(0, -150, 20, LEAVES[index % 3] ?? OAK, 88)}</g>`,
    ),
    shape('M-42 -76h84l-12 76h-60Z', '#c9836a'),
  );

const print = (x: number, y: number, fill: string) =>
  at(
    x,
    y,
    1,
    box(0, 0, 120, 150, OAK),
    box(6, 6, 108, 138, WHITE),
    oval(74, 52, 20, '#e9b872'),
    shape('M20 126l34 -56l22 32l10 -12l16 36Z', fill),
  );

export const livingRoom = (dice: Dice) =>
  room(dice, (fabric) => [
    view(790, 250, 330) + curtains(790, 250),
    print(260, 200, fabric) + print(410, 200, dice.pick(FABRICS)),
    oval(470, 712, 400, '#f3ede1', 62),
    box(170, 620, 16, 36, SLATE) + box(614, 620, 16, 36, SLATE),
    box(160, 430, 480, 190, fabric, 30) +
      box(180, 536, 440, 50, '#ffffff26', 14) +
      box(398, 440, 3, 146, SHADE),
    [124, 620]
      .map((x) => box(x, 500, 56, 128, fabric, 22) + box(x, 500, 56, 128, SHADE, 22))
      .join(''),
    box(204, 466, 84, 78, '#f3dfa2', 16) + box(512, 466, 84, 78, WHITE, 16),
    box(380, 660, 10, 64, SLATE) + box(550, 660, 10, 64, SLATE) + oval(470, 660, 130, OAK, 20),
    plant(470, 660, 0.3) + plant(1110, 680, 1.15) + pendant(640, 110, SLATE),
  ]);

export const kitchen = (dice: Dice) =>
  room(dice, (paint) => [
    box(90, 320, 840, 130, WHITE) + repeat(4, (index) => box(90, 344 + index * 26, 840, 2, SHADE)),
    view(400, 220, 220),
    [90, 215, 684, 809]
      .map((x) => box(x, 140, 121, 180, paint, 4) + box(x + 44, 298, 34, 5, '#e9cf94', 2))
      .join(''),
    repeat(
      7,
      (index) =>
        box(90 + index * 120, 462, 117, 164, paint, 3) +
        box(130 + index * 120, 482, 36, 5, '#e9cf94', 2),
    ),
    box(690, 462, 117, 164, '#cfd6db') + box(702, 506, 93, 90, SLATE, 6),
    box(80, 446, 860, 18, OAK, 4) +
      shape('M504 446v-56a24 24 0 0 1 48 0h-9a15 15 0 0 0 -30 0v56Z', SLATE),
    box(960, 220, 160, 410, '#cfd6db', 12) +
      box(960, 380, 160, 4, SHADE) +
      box(976, 300, 7, 60, SLATE, 3),
    plant(170, 446, 0.4) + box(716, 408, 66, 38, '#a63d40', 8),
    box(300, 590, 14, 160, OAK) + box(640, 590, 14, 160, OAK) + box(270, 574, 414, 22, WHITE, 6),
    oval(462, 540, 15, '#e9a23b') +
      oval(490, 540, 15, '#c9574f') +
      shape('M430 544h94a47 30 0 0 1 -94 0Z', SLATE),
  ]);

export const bedroom = (dice: Dice) =>
  room(dice, (fabric) => [
    view(110, 190, 300) + curtains(110, 190),
    print(670, 160, fabric),
    box(380, 680, 700, 90, '#f3ede1', 30),
    box(510, 360, 440, 220, OAK, 26) +
      box(546, 440, 170, 80, WHITE, 26) +
      box(744, 440, 170, 80, WHITE, 26),
    shape('M510 510h440l50 130v70H460v-70Z', '#f6f3ec') +
      shape('M487 570h486l27 70v76H460v-76Z', fabric) +
      box(460, 640, 540, 76, SHADE),
    [385, 975]
      .map(
        (x) =>
          box(x, 520, 96, 104, WHITE, 8) +
          oval(x + 48, 556, 5, OAK) +
          pendant(x + 48, 330, '#e9cf94'),
      )
      .join(''),
    plant(1140, 670, 0.9),
  ]);
