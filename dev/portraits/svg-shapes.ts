/** Every shape is drawn on a square canvas of this size, with the dog centred horizontally. */
export const CANVAS_SIZE = 200;

export function drawCircle(x: number, y: number, radius: number, fill: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

export function drawEllipse(x: number, y: number, rx: number, ry: number, fill: string): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;
}

export function fillPath(path: string, fill: string): string {
  return `<path d="${path}" fill="${fill}"/>`;
}

export function strokePath(path: string, stroke: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function transformShape(transform: string, shape: string): string {
  return `<g transform="${transform}">${shape}</g>`;
}

export function mirrorShape(shape: string): string {
  return transformShape(`translate(${CANVAS_SIZE} 0) scale(-1 1)`, shape);
}

/** Draws `leftShape` and its reflection across the canvas's vertical axis. */
export function drawPair(leftShape: string): string {
  return leftShape + mirrorShape(leftShape);
}
