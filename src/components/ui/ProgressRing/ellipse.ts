interface Ellipse {
  centerX: number;
  centerY: number;
  radiusX: number;
  radiusY: number;
}

/** Returns the point at `fraction` of a turn, clockwise from the top. */
export function getEllipsePoint(
  {centerX, centerY, radiusX, radiusY}: Ellipse,
  fraction: number,
): {x: number; y: number} {
  const angle = 2 * Math.PI * fraction;
  return {
    x: centerX + radiusX * Math.sin(angle),
    y: centerY - radiusY * Math.cos(angle),
  };
}

/** Returns the SVG path from the top of `ellipse` through `fraction` of a turn. */
export function getArcPath(ellipse: Ellipse, fraction: number): string {
  const [start, middle, end] = [0, fraction / 2, fraction]
    .map(turns => getEllipsePoint(ellipse, turns))
    .map(({x, y}) => `${x.toFixed(2)} ${y.toFixed(2)}`);
  // Two arcs, because one arc cannot describe a full turn.
  const arc = `A${ellipse.radiusX} ${ellipse.radiusY} 0 0 1`;
  return `M${start}${arc} ${middle}${arc} ${end}`;
}
