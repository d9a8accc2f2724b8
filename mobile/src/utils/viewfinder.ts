import type { Point } from '../types/camera';

interface Size {
  width: number;
  height: number;
}

export const VIEWFINDER: Size = { width: 264, height: 160 };
/** How far its line moves from the middle, and how long it takes there and back. */
export const SWEEP = { travel: 56, periodMs: 3000 };
const ROOM_FOR_CONTROLS = 310;

export function viewfinderOrigin(screen: Size): Point {
  const spare = screen.height - VIEWFINDER.height;
  return { x: (screen.width - VIEWFINDER.width) / 2, y: Math.min(spare / 2, spare - ROOM_FOR_CONTROLS) };
}

/** How far a code's middle is from the viewfinder's: 1 is on its edge. A code with no corners counts as inside. */
export function distanceFromViewfinder(corners: Point[], screen: Size): number {
  if (corners.length === 0) return 0;
  const origin = viewfinderOrigin(screen);
  const along = (axis: keyof Point, length: number): number => {
    const middle = corners.reduce((sum, corner) => sum + corner[axis], 0) / corners.length;
    return Math.abs(((middle - origin[axis]) * 2) / length - 1);
  };
  return Math.max(along('x', VIEWFINDER.width), along('y', VIEWFINDER.height));
}
