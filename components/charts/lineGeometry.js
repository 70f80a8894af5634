// Points are `{ x, y }` numbers in ascending x order.

/** Returns the function that maps `[domainStart, domainEnd]` linearly onto `[rangeStart, rangeEnd]`. */
export function createScale([domainStart, domainEnd], [rangeStart, rangeEnd]) {
  if (domainStart === domainEnd) return () => (rangeStart + rangeEnd) / 2;
  const ratio = (rangeEnd - rangeStart) / (domainEnd - domainStart);
  return (value) => rangeStart + (value - domainStart) * ratio;
}

export function getYExtent(points) {
  return points.reduce(
    ([min, max], { y }) => [Math.min(min, y), Math.max(max, y)],
    [Infinity, -Infinity],
  );
}

/** Keeps the first and last points, and the lowest and highest of each bucket between them. */
export function downsamplePoints(points, maxCount) {
  if (points.length <= maxCount) return points;
  const bucketSize = Math.ceil((points.length - 2) / Math.max(1, Math.floor(maxCount / 2) - 1));
  const keptPoints = [points[0]];
  for (let start = 1; start < points.length - 1; start += bucketSize) {
    const bucket = points.slice(start, Math.min(start + bucketSize, points.length - 1));
    const extremes = getYExtent(bucket).map((y) => bucket.find((point) => point.y === y));
    keptPoints.push(...bucket.filter((point) => extremes.includes(point)));
  }
  return [...keptPoints, points.at(-1)];
}

/** Returns SVG path data. With `isStepped`, each value holds until the next point. */
export function createLinePath(points, { scaleX, scaleY }, isStepped = false) {
  const commands = points.map(({ x, y }, index) => {
    const [left, top] = [scaleX(x).toFixed(1), scaleY(y).toFixed(1)];
    if (index === 0) return `M${left} ${top}`;
    return isStepped ? `H${left}V${top}` : `L${left} ${top}`;
  });
  return commands.join('');
}
