// Our mark, a two-leaf bridge, as paths in a 64 by 44 box.

export const SPAN = {
  width: 64,
  height: 44,
  viewBox: '0 0 64 44',
  banks: 'M3 24H14V33M61 24H50V33',
  water: 'M8 40q3-3 6 0t6 0t6 0t6 0t6 0t6 0t6 0t6 0',
  deckY: 24,
  leaves: [
    { path: 'M14 24H32', hingeX: 14, raisedDeg: -58 },
    { path: 'M50 24H32', hingeX: 50, raisedDeg: 58 },
  ],
  car: 'M25 20.6v-1.8l2.6-.6 1.9-2.2h4.6l2.2 2.2 2.7.6v1.8zM26.7 21.2a1.4 1.4 0 1 1 0 .1zM34.5 21.2a1.4 1.4 0 1 1 0 .1z',
  boat: 'M25.5 33.5h13l-2.3 3h-8.4zM31.4 32V13L26 32zM32.6 32V18l5 14z',
};
