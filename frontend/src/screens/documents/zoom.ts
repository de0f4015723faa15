/** The viewer's geometry. Offsets are measured from the centre of the viewport. */

export interface Size {
  width: number;
  height: number;
}

export interface Transform {
  scale: number;
  x: number;
  y: number;
}

export const IDENTITY: Transform = { scale: 1, x: 0, y: 0 };
const DOUBLE_TAP_SCALE = 2.5;

/** The largest size with `aspectRatio` that fits in `viewport` inside `margin`. */
export function fitSize(aspectRatio: number, viewport: Size, margin: number): Size {
  const fittedWidth = Math.min(
    viewport.width - 2 * margin,
    (viewport.height - 2 * margin) * aspectRatio,
  );
  const width = Math.max(fittedWidth, 0);
  return { width, height: width / aspectRatio };
}

/** The scale of a double tap. It is larger for a narrow `image`, which then covers `viewport`. */
export function getReadingScale(image: Size, viewport: Size): number {
  if (image.width === 0) return DOUBLE_TAP_SCALE;
  return Math.max(DOUBLE_TAP_SCALE, viewport.width / image.width, viewport.height / image.height);
}

/** Multiplies the scale by `factor`, from 1 to `maxScale`, and keeps the point at `focus` still. */
export function zoomAround(
  current: Transform,
  factor: number,
  focus: { x: number; y: number },
  maxScale: number,
): Transform {
  'worklet';
  const scale = Math.min(Math.max(current.scale * factor, 1), maxScale);
  const ratio = scale / current.scale;
  return {
    scale,
    x: focus.x - (focus.x - current.x) * ratio,
    y: focus.y - (focus.y - current.y) * ratio,
  };
}

/** Keeps the image from being dragged past the viewport's edges. */
export function clampOffset({ scale, x, y }: Transform, image: Size, viewport: Size): Transform {
  'worklet';
  const maxX = Math.max((image.width * scale - viewport.width) / 2, 0);
  const maxY = Math.max((image.height * scale - viewport.height) / 2, 0);
  return { scale, x: Math.min(Math.max(x, -maxX), maxX), y: Math.min(Math.max(y, -maxY), maxY) };
}
