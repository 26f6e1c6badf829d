import fc from 'fast-check';
import { expect, test } from 'vitest';
import { plotPoints } from './plot';

const GROUND = { width: 300, height: 300 };
const MARKER = { width: 100, height: 50 };

test('north is up and east is to the right', () => {
  const [first, second] = plotPoints(
    [
      { lat: 0, lng: 0 },
      { lat: 1, lng: 0.5 },
    ],
    GROUND,
    MARKER,
  );
  expect(first).toMatchObject({ item: { lat: 1 }, x: expect.closeTo(62.5, 1), y: 0 });
  expect(second).toMatchObject({ item: { lat: 0 }, x: expect.closeTo(-62.5, 1), y: 250 });
});

test('one point stands in the middle', () => {
  expect(plotPoints([{ lat: 24, lng: 46 }], GROUND, MARKER)).toMatchObject([
    { x: expect.closeTo(0), y: expect.closeTo(125) },
  ]);
});

test('no marker covers another or leaves the sides', () => {
  const near = (middle) => fc.integer({ min: -9, max: 9 }).map((step) => middle + step / 1000);
  const points = fc.array(fc.record({ lat: near(24), lng: near(46) }), { maxLength: 12 });
  const property = fc.property(points, (items) => {
    const plotted = plotPoints(items, GROUND, MARKER);
    expect(plotted).toHaveLength(items.length);
    plotted.forEach((a, index) => {
      expect(Math.abs(a.x)).toBeLessThan(100.01);
      const covered = plotted
        .slice(0, index)
        .filter((b) => Math.abs(a.x - b.x) < 99.99 && Math.abs(a.y - b.y) < 49.99);
      expect(covered).toEqual([]);
    });
  });
  fc.assert(property, { seed: 12 });
});
