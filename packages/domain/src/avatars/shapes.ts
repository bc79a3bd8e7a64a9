/** Shorthands for drawing on a 64-unit square. Everything stays inside its inscribed circle. */
export const INK = '#1F2937';
export const WHITE = '#FFFFFF';

export function dot(x: number, y: number, radius: number, fill: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

export function oval(x: number, y: number, rx: number, ry: number, fill: string): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;
}

export function shape(path: string, fill: string): string {
  return `<path d="${path}" fill="${fill}"/>`;
}

export function line(path: string, stroke: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function eye(x: number, y: number, radius = 2): string {
  return dot(x, y, radius, INK) + dot(x + radius / 3, y - radius / 3, radius / 3, WHITE);
}

/** The parts, and their mirror image across the middle. */
export function pair(...parts: string[]): string {
  const half = parts.join('');
  return `${half}<g transform="matrix(-1 0 0 1 64 0)">${half}</g>`;
}

/** The parts, once at each angle around a centre. */
export function turned(angles: number[], [x, y]: [number, number], ...parts: string[]): string {
  return angles
    .map((angle) => `<g transform="rotate(${angle} ${x} ${y})">${parts.join('')}</g>`)
    .join('');
}
