import type { Point } from './geofence';

export interface Size {
  width: number;
  height: number;
}

export interface Bounds {
  north: number;
  south: number;
  east: number;
  west: number;
}

/** About 200 m, so that one point, or several at one gate, do not fill the whole view. */
const LEAST_SPAN_DEGREES = 0.002;

function spanOf(values: readonly number[]): [least: number, most: number] {
  const least = Math.min(...values);
  const most = Math.max(...values);
  const margin = Math.max(0, LEAST_SPAN_DEGREES - (most - least)) / 2;
  return [least - margin, most + margin];
}

/** The box around one or more points. */
export function boundsOf(points: readonly Point[]): Bounds {
  const [south, north] = spanOf(points.map(({ lat }) => lat));
  const [west, east] = spanOf(points.map(({ lng }) => lng));
  return { north, south, east, west };
}

export interface Plotted<Item> {
  item: Item;
  /** From the middle of the ground to the middle of the marker. East is positive. */
  x: number;
  /** From the top of the ground to the top of the marker. */
  y: number;
}

/** Lays points on a ground with north up, to scale. A marker that would cover another moves below it. */
export function plotPoints<Item extends Point>(
  items: readonly Item[],
  ground: Size,
  marker: Size,
): Plotted<Item>[] {
  if (items.length === 0) return [];
  const { north, south, east, west } = boundsOf(items);
  const middle = { lat: (north + south) / 2, lng: (east + west) / 2 };
  const narrowing = Math.cos((middle.lat * Math.PI) / 180);
  const room = { width: ground.width - marker.width, height: ground.height - marker.height };
  const scale = Math.max(
    0,
    Math.min(room.width / ((east - west) * narrowing), room.height / (north - south)),
  );
  const plotted: Plotted<Item>[] = [];
  for (const item of [...items].sort((a, b) => b.lat - a.lat)) {
    const x = (item.lng - middle.lng) * narrowing * scale;
    let y = room.height / 2 - (item.lat - middle.lat) * scale;
    for (const above of plotted) {
      if (Math.abs(above.x - x) < marker.width) y = Math.max(y, above.y + marker.height);
    }
    plotted.push({ item, x, y });
  }
  return plotted;
}
