import { convertToPlanePoint } from './camera';
import { applyZoom, IDENTITY_ZOOM, invertZoom, scaleZoom, translateZoom } from './zoom';

const SIZE = { width: 400, height: 600 };
const LIMITS = { minScale: 1, dragMargin: 0.25 };
const CAMERA = { scale: 1.5, x: 200, y: 560 };

describe('zoom', () => {
  it('keeps the ground under a pinch in position', () => {
    const focus = { x: 140, y: 200 };

    const zoom = scaleZoom(IDENTITY_ZOOM, 2, focus, SIZE, LIMITS);

    expect(convertToPlanePoint(focus, applyZoom(CAMERA, zoom))).toEqual(
      convertToPlanePoint(focus, CAMERA),
    );
  });

  it('stops a pinch at 8 times the fitted size', () => {
    expect(scaleZoom(IDENTITY_ZOOM, 50, { x: 0, y: 0 }, SIZE, LIMITS).scale).toBe(8);
  });

  it('stops a drag before the hole leaves the screen', () => {
    const zoom = translateZoom(IDENTITY_ZOOM, { x: 5_000, y: -5_000 }, SIZE, LIMITS);

    expect(zoom).toEqual({ scale: 1, x: 100, y: -150 });
  });

  it('cancels a zoom with its inverse', () => {
    const zoom = { scale: 4, x: -300, y: 80 };

    expect(applyZoom(applyZoom(CAMERA, zoom), invertZoom(zoom))).toEqual(CAMERA);
  });
});
