export interface Point {
  x: number;
  y: number;
}

/** A picture's scale, and how far its centre is from the frame's. */
export interface Zoom extends Point {
  scale: number;
}

export const UNZOOMED: Zoom = { scale: 1, x: 0, y: 0 };
export const MAX_ZOOM = 6;

/** Scales about the frame's centre and shifts, never pulling an edge into the frame. */
export function zoomedBy(
  zoom: Zoom,
  frame: Point,
  factor: number,
  shift: Point = { x: 0, y: 0 },
): Zoom {
  const scale = Math.min(MAX_ZOOM, Math.max(1, zoom.scale * factor));
  const moved = (axis: 'x' | 'y'): number => {
    const slack = (frame[axis] * (scale - 1)) / 2;
    return Math.min(slack, Math.max(-slack, (zoom[axis] * scale) / zoom.scale + shift[axis]));
  };
  return { scale, x: moved('x'), y: moved('y') };
}

/** One finger drags, and two pinch as well. */
export function zoomAfterMove(zoom: Zoom, frame: Point, before: Point[], after: Point[]): Zoom {
  if (before.length !== after.length || after.length === 0) return zoom;
  const spread = ([first, second]: Point[]): number =>
    (second && Math.hypot(first!.x - second.x, first!.y - second.y)) || 1;
  const drift = (axis: 'x' | 'y'): number =>
    after.reduce((sum, finger, index) => sum + finger[axis] - before[index]![axis], 0) /
    after.length;
  return zoomedBy(zoom, frame, spread(after) / spread(before), { x: drift('x'), y: drift('y') });
}
