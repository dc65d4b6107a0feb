import { box, bubble, circle, sheet, type Layers } from './shapes';

const dots = (y: number, radius: number, ...xs: number[]) =>
  xs.map((x) => circle(x, y, radius)).join('');

/** Each picture is used in one place. The slides' are named by their ids. */
export const pictures = {
  language: [
    ['paper', bubble(15, 20, 38, 31, 'left')],
    ['line', 'M25 43l7-16 7 16M27.5 38h9'],
    ['solid', bubble(44, 40, 37, 32, 'right')],
    ['mark', 'M66 47c-5-3-10 1-7 5 1.5 2 5 2.5 9 1-8 2-12 5-11 9s8 4.5 12 2'],
  ],
  welcome: [
    ['paper', 'M20 36h44v30H20z'],
    [
      'tinted',
      'M26 66V47a3.5 3.5 0 0 1 7 0v19zM38.5 66V47a3.5 3.5 0 0 1 7 0v19zM51 66V47a3.5 3.5 0 0 1 7 0v19z',
    ],
    ['paper', 'M15 36l27-18 27 18z'],
    ['solid', circle(42, 29, 2.2)],
    ['paper', box(14, 66, 56, 6, 2)],
    ['solid', box(61, 41, 21, 37, 4.5)],
    ['mark', `M69 45h5${box(65, 55, 13, 10, 1.5)}M65.5 56l6 4.5 6-4.5`],
  ],

  account: [
    ['paper', box(23, 15, 38, 66, 6)],
    ['faint', 'M38 20h8M31 62h12M31 69h8'],
    ['tinted', `${circle(42, 33, 5.5)}M31 52c0-13 22-13 22 0z`],
    ['solid', bubble(49, 57, 35, 14, 'left')],
    ['cutout', dots(64, 1.9, 57, 63.3, 69.7, 76)],
  ],
  services: [
    ['paper', box(21, 19, 54, 16, 4.5) + box(21, 61, 54, 16, 4.5)],
    ['tinted', circle(30, 27, 3.5) + circle(30, 69, 3.5)],
    ['faint', 'M39 27h26M39 69h20'],
    ['solid', box(15, 39, 66, 18, 5)],
    ['cutout', circle(26, 48, 4.5)],
    ['mark', 'M36 45h34M36 51h22'],
  ],
  attachments: [
    ...sheet(38, 16, 38, 52),
    ['faint', 'M58 35h11M58 43h11M58 51h11'],
    ['line', 'M51 21v9a3 3 0 0 1-6 0V15a4.5 4.5 0 0 1 9 0'],
    ['paper', box(17, 42, 40, 34, 4), 'rotate(-7 37 59)'],
    ['solid', `M22 71l10-14 7 9 5-5 8 10z${circle(47, 51, 2.8)}`, 'rotate(-7 37 59)'],
  ],
  tracking: [
    ['paper', box(22, 16, 52, 64, 6)],
    ['line', 'M35 30v18'],
    ['faint', `M35 53v9${circle(35, 66, 4)}M46 28h19M46 33h11M46 46h19M46 51h14M46 66h12`],
    ['solid', circle(35, 30, 4)],
    ['tinted', circle(35, 48, 6)],
    ['solid', circle(35, 48, 2)],
  ],
  answer: [
    ['tinted', 'M18 44l30-22 30 22v26H18z'],
    ['paper', box(27, 18, 42, 48, 3)],
    ['faint', 'M34 27h28M34 34h28M34 41h11'],
    ['solid', circle(58, 44, 3.8)],
    ['paper', 'M18 44l30 19 30-19v28a4 4 0 0 1-4 4H22a4 4 0 0 1-4-4z'],
  ],
  guide: [
    ['solid', 'M14 34h68v37H54c-2 4-10 4-12 0H14z'],
    ['paper', 'M48 31c-8-6-19-7-29-5v39c10-2 21-1 29 5zM48 31c8-6 19-7 29-5v39c-10-2-21-1-29 5z'],
    ['faint', 'M25 36q9-1 17 3M25 45q9-1 17 3M25 54q9-1 17 3M71 36q-9-1-17 3M71 45q-9-1-17 3'],
  ],

  biometrics: [
    ['paper', box(20, 20, 56, 56, 12)],
    ['faint', 'M37 30a22 22 0 0 1 22 0M31 41c7-11 27-11 34 0'],
    ['line', 'M34 58c-4-12 3-19 14-19 9 0 15 5 15 13M42 66c-6-10-5-21 6-21 6 0 9 4 9 8s2 6 5 6'],
    ['line', 'M48 51c-1 8 3 13 9 14M44.5 60q1.5 5 5 8'],
  ],
  locked: [
    ['paper', 'M32 44V34a16 16 0 0 1 32 0v10h-7V34a9 9 0 0 0-18 0v10z'],
    ['solid', box(26, 43, 44, 34, 7)],
    ['cutout', 'M46 60.5a4.6 4.6 0 1 1 4 0V67a2 2 0 0 1-4 0z'],
  ],

  noRequests: [
    ['tinted', 'M17 57l10-19h42l10 19v10H17z'],
    ['paper', 'M17 57h18c2 10 24 10 26 0h18v14a5 5 0 0 1-5 5H22a5 5 0 0 1-5-5z'],
    ['solid', box(41, 69, 14, 2, 1)],
    ['faint', 'M48 18v11M32 22l4 8M64 22l-4 8'],
  ],
  noNotifications: [
    ['solid', circle(48, 70, 6.5) + circle(48, 23, 2.5)],
    [
      'paper',
      'M48 25c-11 0-17 8-17 19 0 12-3 16-7 20q-1 5 3 5h42q4 0 3-5c-4-4-7-8-7-20 0-11-6-19-17-19z',
    ],
    ['faint', 'M38 43q0-8 6-11M33 62h30M21 42q0-10 7-17M75 42q0-10-7-17'],
  ],
  noMessages: [
    ['paper', `${circle(31, 54, 7)}M18 77c0-16 26-16 26 0z`],
    ['solid', `${circle(65, 54, 7)}M52 77c0-16 26-16 26 0z`],
    ['paper', bubble(33, 17, 34, 19, 'left')],
    ['solid', dots(26.5, 1.4, 42, 50, 58)],
  ],
  noResults: [
    ['solid', box(58, 40, 28, 7, 3.5), 'rotate(45 43 43.5)'],
    ['paper', circle(43, 43.5, 21)],
    ['line', 'M37 38a6 6 0 1 1 9 5.2c-2 1.2-3 2.3-3 4.8'],
    ['solid', circle(43, 53.5, 0.8)],
  ],
} satisfies Record<string, Layers>;
