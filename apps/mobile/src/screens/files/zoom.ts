// These are worklets, so that gestures can run them on the UI thread.

export type Size = Readonly<{ width: number; height: number }>;
export type Point = Readonly<{ x: number; y: number }>;

/** At a scale of 1 the image fits its frame. `x` and `y` shift it from the frame's centre. */
export type Zoom = Point & Readonly<{ scale: number }>;

export const FITTED: Zoom = { scale: 1, x: 0, y: 0 };

const MAX_SCALE = 8;

/** What the image's own size is multiplied by to fit the frame. */
export function fitScale(image: Size, frame: Size): number {
  'worklet';
  return Math.min(frame.width / image.width, frame.height / image.height);
}

/** What lies under `focus`, a point counted from the frame's centre, stays there. */
export function zoomBy(zoom: Zoom, factor: number, focus: Point): Zoom {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(1, zoom.scale * factor));
  const change = scale / zoom.scale;
  return {
    scale,
    x: focus.x + (zoom.x - focus.x) * change,
    y: focus.y + (zoom.y - focus.y) * change,
  };
}

export function panBy(zoom: Zoom, x: number, y: number): Zoom {
  'worklet';
  return { scale: zoom.scale, x: zoom.x + x, y: zoom.y + y };
}

/** Leaves no gap beside an image that could fill it. */
export function keepInFrame({ scale, x, y }: Zoom, image: Size, frame: Size): Zoom {
  'worklet';
  const shown = scale * fitScale(image, frame);
  const spareX = Math.max(0, (image.width * shown - frame.width) / 2);
  const spareY = Math.max(0, (image.height * shown - frame.height) / 2);
  return {
    scale,
    x: Math.min(spareX, Math.max(-spareX, x)),
    y: Math.min(spareY, Math.max(-spareY, y)),
  };
}
