const VERTEX_COUNT = 16;
/** Two squares, one turned by 45°, intersect at this fraction of their circumradius. */
const INNER_RADIUS_RATIO = Math.cos(Math.PI / 4) / Math.cos(Math.PI / 8);

/** Returns the `points` of an SVG polygon: an eight-point star around (center, center). */
export function getStarPoints(center: number, radius: number): string {
  return Array.from({ length: VERTEX_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / VERTEX_COUNT;
    const distance = index % 2 === 0 ? radius : radius * INNER_RADIUS_RATIO;
    const x = center + distance * Math.sin(angle);
    const y = center - distance * Math.cos(angle);
    return `${x.toFixed(2)},${y.toFixed(2)}`;
  }).join(' ');
}
