import { MAX_ZOOM, UNZOOMED, zoomAfterMove, zoomedBy } from '../lib/zoom';

const FRAME = { x: 300, y: 400 };
const fingers = (...xs) => xs.map((x) => ({ x, y: 0 }));

test('a pinch scales by how far the fingers spread, within limits', () => {
  expect(zoomAfterMove(UNZOOMED, FRAME, fingers(100, 200), fingers(50, 250))).toEqual({
    scale: 2,
    x: 0,
    y: 0,
  });
  expect([0.1, 100].map((factor) => zoomedBy(UNZOOMED, FRAME, factor).scale)).toEqual([
    1,
    MAX_ZOOM,
  ]);
});

test('a drag stops at the picture’s edge, and lifting a finger moves nothing', () => {
  const doubled = zoomedBy(UNZOOMED, FRAME, 2);
  expect(zoomAfterMove(doubled, FRAME, fingers(0), fingers(900)).x).toBe(150);
  expect(zoomAfterMove(doubled, FRAME, fingers(0, 90), fingers(90))).toBe(doubled);
});
