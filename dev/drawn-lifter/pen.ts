import type { Point } from '@midfoot/motion';
import type { Camera } from './camera';
import type { Vector } from './vectors';

/** A piece of the picture, with the place that decides what it covers. */
export interface Layer {
  at: Vector;
  svg: string;
}

// Rounded, so that the same posture in a later rep is the same text and is painted only once.
export const px = (value: number) => value.toFixed(1);

export const polygon = (corners: Point[], fill: string) =>
  `<polygon points="${corners.map(({ x, y }) => `${px(x)},${px(y)}`).join(' ')}" fill="${fill}"/>`;

/** SVG shapes from places and sizes in metres. */
export function penFor(camera: Camera) {
  const { project, pxPerMetre } = camera;

  function oval(at: Vector, across: number, up: number, fill: string) {
    const { x, y } = project(at);
    const radii = `rx="${px(across * pxPerMetre)}" ry="${px(up * pxPerMetre)}"`;
    return `<ellipse cx="${px(x)}" cy="${px(y)}" ${radii} fill="${fill}"/>`;
  }

  const dot = (at: Vector, radius: number, fill: string) => oval(at, radius, radius, fill);

  /** A square-ended band through places, with its half-width at each. */
  function band(stops: (readonly [Vector, number])[], fill: string) {
    const centres = stops.map(([at]) => project(at));
    const edge = (side: number) =>
      stops.map(([at, radius], index) => {
        const centre = project(at);
        const [from, to] = [centres[index - 1] ?? centre, centres[index + 1] ?? centre];
        const heading = Math.atan2(to.y - from.y, to.x - from.x);
        const reach = side * radius * pxPerMetre;
        return { x: centre.x - reach * Math.sin(heading), y: centre.y + reach * Math.cos(heading) };
      });
    return polygon([...edge(1), ...edge(-1).reverse()], fill);
  }

  /** A band with round ends. */
  const limb = (stops: (readonly [Vector, number])[], fill: string) =>
    band(stops, fill) + stops.map(([at, radius]) => dot(at, radius, fill)).join('');

  return { ...camera, oval, dot, band, limb };
}

export type Pen = ReturnType<typeof penFor>;
