import {type HTMLAttributes, type MouseEvent, useRef, useState} from 'react';
import type {Position} from '../../../../domain/schemas/common';
import {
  convertPixelToPosition,
  panViewport,
  type Point,
  type Viewport,
  zoomViewport,
} from './viewport';

interface MapGestureSettings {
  viewport: Viewport;
  onViewportChange(viewport: Viewport): void;
  /** Called on a click beside the markers. */
  onPress?(position: Position): void;
  /** Called on a right-click or an Alt-click. */
  onPositionPick(position: Position): void;
}

const ZERO_OFFSET: Point = {x: 0, y: 0};
const DRAG_THRESHOLD_PIXELS = 4;
const WHEEL_PIXELS_PER_ZOOM_LEVEL = 240;
const ZOOM_FACTORS_BY_KEY: Record<string, number> = {'+': 2, '=': 2, '-': 0.5};

/** `dragOffset` follows a drag in progress; the viewport changes when it ends. */
export function useMapGestures({
  viewport,
  onViewportChange,
  onPress,
  onPositionPick,
}: MapGestureSettings) {
  const dragStart = useRef<Point | null>(null);
  const [dragOffset, setDragOffset] = useState<Point | null>(null);

  function pickPosition(event: MouseEvent) {
    event.preventDefault();
    event.stopPropagation();
    onPositionPick(convertPixelToPosition(viewport, getEventPixel(event)));
  }

  function clearDragStart() {
    dragStart.current = null;
  }

  const gestureProps: HTMLAttributes<HTMLElement> = {
    tabIndex: 0,
    onPointerDown(event) {
      dragStart.current = event.button === 0 ? getEventPixel(event) : null;
    },
    onPointerMove(event) {
      if (!dragStart.current) {
        return;
      }
      const {x, y} = getEventPixel(event);
      const offset = {x: x - dragStart.current.x, y: y - dragStart.current.y};
      if (
        dragOffset ||
        Math.hypot(offset.x, offset.y) > DRAG_THRESHOLD_PIXELS
      ) {
        // An earlier pointer capture would suppress a marker's click event.
        event.currentTarget.setPointerCapture(event.pointerId);
        setDragOffset(offset);
      }
    },
    onPointerUp(event) {
      const isOnMarker =
        event.target instanceof Element && event.target.closest('.marker');
      if (dragOffset) {
        onViewportChange(panViewport(viewport, dragOffset));
        setDragOffset(null);
      } else if (dragStart.current && !isOnMarker && !event.altKey) {
        onPress?.(convertPixelToPosition(viewport, dragStart.current));
      }
      clearDragStart();
    },
    onPointerLeave: clearDragStart,
    onWheel(event) {
      const factor = 2 ** (-event.deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL);
      onViewportChange(zoomViewport(viewport, factor, getEventPixel(event)));
    },
    onKeyDown({key, currentTarget}) {
      const factor = ZOOM_FACTORS_BY_KEY[key];
      if (factor) {
        // A focused marker unmounts when the zoom moves it out of the viewport.
        currentTarget.focus();
        const center = {x: viewport.width / 2, y: viewport.height / 2};
        onViewportChange(zoomViewport(viewport, factor, center));
      }
    },
    onContextMenu: pickPosition,
    onClickCapture(event) {
      if (event.altKey) {
        pickPosition(event);
      }
    },
  };

  return {dragOffset: dragOffset ?? ZERO_OFFSET, gestureProps};
}

function getEventPixel({currentTarget, clientX, clientY}: MouseEvent): Point {
  const {left, top} = currentTarget.getBoundingClientRect();
  return {x: clientX - left, y: clientY - top};
}
