import { dot, line, mirrored, oval, rect, repeat, shape } from './shapes.js'

/** Things that the picture set lacks, each about 100 high with its foot on the origin. */
export const PROPS = {
  table: mirrored(rect(76, -90, 14, 90, '#a96f3f', 4)) + rect(-108, -100, 216, 18, '#cf9256', 8),
  bench: mirrored(rect(66, -100, 10, 100, '#6d4a32', 3)) + repeat(3, row => rect(-90, -96 + row * 24, 180, 17, '#c9834a', 5)),
  puddle: oval(0, -20, 110, 22, '#6db9e8') + oval(60, -8, 60, 14, '#6db9e8') + line('M-60-22h40M10-14h50', '#d3efff', 4),
  wall: rect(-130, -100, 260, 100, '#e7d9c6') + repeat(9, n => rect(-118 + n % 3 * 78 + (Math.floor(n / 3) % 2) * 22, -80 + Math.floor(n / 3) * 26, 52, 16, '#d5c2aa', 3)) + rect(-138, -106, 276, 16, '#5d6678', 6),
  bubble: shape('M-22-22l-14 22 36-16Z', '#fff') + oval(0, -58, 58, 44, '#fff'),
  quilt: rect(-110, -70, 220, 58, '#f08a7a', 18) + repeat(5, n => dot(-80 + n * 40, -42, 7, '#ffe3c2')) + rect(-116, -22, 232, 22, '#a96f3f', 6),
  boat: shape('M-130-70Q0-40 130-70Q105 0 60 0H-60Q-105 0-130-70Z', '#b9713c') + line('M-112-44Q0-20 112-44', '#8b4f27', 5),
  dragonboat: line('M-170-70Q-150-14-110-14H110Q150-14 156-70', '#d8402f', 28) + repeat(9, n => dot(-104 + n * 26, -14, 7, '#ffd04a')) + oval(170, -80, 30, 18, '#3fa55f') + line('M154-94l-12-16M166-96l-6-18', '#ffd04a', 6) + dot(170, -85, 5, '#fff') + line('M180-74h18', '#d8402f', 4),
  mound: shape('M-110 0Q-60-100 0-100T110 0Z', '#9a6a44') + repeat(6, n => dot(-60 + n * 24, -20 - n % 3 * 20, 5, '#7d5234')),
  beam: shape('M-50-50L130-100V0Z', '#fff3a866'),
  shade: oval(0, -10, 100, 12, '#00000045'),
  cane: line('M4-2V-84a13 13 0 0 0-26 0', '#8b5a33', 7),
  string: line('M-50 0Q10-30 50-100', '#fff', 1),
  stairs: shape(`M-130 0${repeat(5, () => 'v-20h52')}V0Z`, '#b9c0cf') + repeat(5, n => rect(-134 + n * 52, -23 - n * 20, 56, 5, '#8f99ad', 2)),
  persimmon: oval(0, -42, 50, 42, '#f7821b') + mirrored(shape('M0-84q22-18 36 0q-18 14-36 0Z', '#4c8a3c')) + rect(-3, -100, 6, 18, '#6d4a32', 3),
  rover: line('M8-46V-88', '#8f99ad', 5) + rect(-8, -100, 32, 15, '#f4f4f8', 4) + dot(1, -92, 4, '#2c3560') + dot(15, -92, 4, '#2c3560') + mirrored(shape('M28-52l46-14 6 12-48 12Z', '#3a5fc0')) + rect(-36, -54, 72, 34, '#f2c14a', 6) + repeat(3, n => dot(-30 + n * 30, -12, 12, '#4a4f63') + dot(-30 + n * 30, -12, 5, '#cfd0dc')),
  bamboo: [-14, 2, 16].map((x, n) => repeat(5, joint => rect(x, -20 * (joint + 1) + n * 3, 5, 19 - (joint ? 0 : n * 3), '#5aa844', 2) + shape(`M${x + 2} ${-20 * joint - 16}q${(joint + n) % 2 ? '10-12 22-7' : '-10-12-22-7'}q${(joint + n) % 2 ? '-10 7-22 7' : '10 7 22 7'}Z`, '#3c8d3f'))).join('')
}
