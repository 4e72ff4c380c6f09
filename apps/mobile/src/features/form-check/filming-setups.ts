import type { LiftType } from '@midfoot/shared';

type Point = [x: number, y: number];

interface FilmingSetup {
  where: string;
  frame: string;
  /** How far round from square side-on the phone stands, towards the lifter's front or feet. */
  degrees: number;
  lying?: boolean;
  /** The lifter from the side, on a 100-unit square whose floor is at 92. */
  figure: { limbs: string; head: Point; plate: Point };
}

export const FILMING_SETUPS: Record<LiftType, FilmingSetup> = {
  squat: {
    where: 'To your side and a step forward, at hip height',
    frame: 'Head to feet in the picture, clear of the rack’s uprights',
    degrees: 18,
    figure: { limbs: 'M55 91H46L61 72L36 71L50 45L41 56', head: [59, 34], plate: [48, 44] },
  },
  bench: {
    where: 'To your side and a step towards your feet, at bench height',
    frame: 'Phone on its side, with the bar, hips and feet in the picture',
    degrees: 22,
    lying: true,
    figure: { limbs: 'M89 91H81L80 69L58 69L30 69L32 46', head: [19, 67], plate: [32, 46] },
  },
  deadlift: {
    where: 'To your side and a step forward, at hip height',
    frame: 'From the plates on the floor to your head at lockout',
    degrees: 18,
    figure: { limbs: 'M57 91H48L54 69L31 58L57 42L56 80', head: [66, 35], plate: [56, 81] },
  },
  ohp: {
    where: 'To your side and a step forward, at hip height',
    frame: 'Leave room above your head for the bar at lockout',
    degrees: 22,
    figure: { limbs: 'M57 91H48L49 57L48 36L47 14', head: [56, 31], plate: [47, 13] },
  },
  row: {
    where: 'Square to your side, at hip height',
    frame: 'Head to feet in the picture, with your near elbow in sight',
    degrees: 0,
    figure: { limbs: 'M53 91H44L50 72L33 55L60 44L51 54L55 66', head: [70, 39], plate: [55, 67] },
  },
  other: {
    where: 'Wherever the moving joints show best, at hip height',
    frame: 'Your whole body in the picture, for two reps or more',
    degrees: 28,
    figure: { limbs: 'M55 91H46L47 55L46 29L50 45L63 38', head: [48, 18], plate: [66, 37] },
  },
};
