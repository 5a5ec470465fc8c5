import { type CSSProperties, type PointerEvent, type ReactNode } from 'react';

import type { SignaturePadProps } from '@/device/device-services';
import { colors } from '@/theme';

const PIXEL_RATIO = 2;
const PEN_STYLE = { lineWidth: 2.5 * PIXEL_RATIO, lineCap: 'round', lineJoin: 'round', strokeStyle: colors.text };

type CanvasEvent = PointerEvent<HTMLCanvasElement>;

function initializeCanvas(canvas: HTMLCanvasElement | null): void {
  if (!canvas) return;
  canvas.width = canvas.clientWidth * PIXEL_RATIO;
  canvas.height = canvas.clientHeight * PIXEL_RATIO;
  Object.assign(canvas.getContext('2d') ?? {}, PEN_STYLE);
}

function isDrawing({ currentTarget, pointerId }: CanvasEvent): boolean {
  return currentTarget.hasPointerCapture(pointerId);
}

function extendStroke(event: CanvasEvent): void {
  if (!isDrawing(event)) return;
  const context = event.currentTarget.getContext('2d');
  context?.lineTo(event.nativeEvent.offsetX * PIXEL_RATIO, event.nativeEvent.offsetY * PIXEL_RATIO);
  context?.stroke();
}

function startStroke(event: CanvasEvent): void {
  const context = event.currentTarget.getContext('2d');
  event.currentTarget.setPointerCapture(event.pointerId);
  context?.beginPath();
  // The offset of one pixel makes a tap draw a dot.
  context?.moveTo(event.nativeEvent.offsetX * PIXEL_RATIO - 1, event.nativeEvent.offsetY * PIXEL_RATIO);
  extendStroke(event);
}

export function BrowserSignaturePad({ onChange }: SignaturePadProps): ReactNode {
  function endStroke(event: CanvasEvent): void {
    if (isDrawing(event)) onChange(event.currentTarget.toDataURL());
  }
  return (
    <canvas
      ref={initializeCanvas}
      style={canvasStyle}
      onPointerDown={startStroke}
      onPointerMove={extendStroke}
      onPointerUp={endStroke}
    />
  );
}

const canvasStyle: CSSProperties = { width: '100%', height: '100%', touchAction: 'none', cursor: 'crosshair' };
