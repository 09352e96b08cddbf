import type { CDPSession, Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

/** A point in the viewport, or the centre of an element. */
export type TouchTarget = Point | Locator;

const MOVE_STEP_COUNT = 12;
const FRAME_DURATION_MS = 16;
const HOLD_DURATION_MS = 700;
/** Chromium takes a release in motion for a fling, and then sends no click for the next tap. */
const RELEASE_DELAY_MS = 300;

/** Returns the point at the given fractions of an element's width and height. */
export async function getPoint(
  locator: Locator,
  fraction: Point = { x: 0.5, y: 0.5 },
): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) {
    throw new Error(`${locator} is not visible`);
  }
  return {
    x: box.x + box.width * fraction.x,
    y: box.y + box.height * fraction.y,
  };
}

export function measureDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

async function resolveTarget(target: TouchTarget): Promise<Point> {
  return 'boundingBox' in target ? getPoint(target) : target;
}

/** Multi-touch gestures, sent as real touch input through the DevTools protocol. */
export class Touch {
  private points: Point[] = [];

  constructor(
    private readonly page: Page,
    private readonly session: CDPSession,
  ) {}

  async tap(target: TouchTarget) {
    await this.press(target);
    await this.release();
  }

  async hold(target: TouchTarget) {
    await this.press(target);
    await this.waitInPage(HOLD_DURATION_MS);
    await this.release();
  }

  /** Drags from `start` through each of `waypoints`. */
  async drag(start: TouchTarget, ...waypoints: TouchTarget[]) {
    await this.dragAfter(0, start, waypoints);
  }

  /** Holds until a sortable row lifts, and then drags it. */
  async holdAndDrag(start: TouchTarget, ...waypoints: TouchTarget[]) {
    // A sortable ignores a hold until it has measured and positioned its rows.
    await this.waitInPage(HOLD_DURATION_MS);
    await this.dragAfter(HOLD_DURATION_MS, start, waypoints);
  }

  /** Multiplies the distance between two fingers around `center` by `scale`. */
  async pinch(center: TouchTarget, scale: number, startRadius = 50) {
    const { x, y } = await resolveTarget(center);
    const getFingers = (radius: number) => [
      { x: x - radius, y },
      { x: x + radius, y },
    ];
    await this.press(...getFingers(startRadius));
    await this.move(...getFingers(startRadius * scale));
    await this.release();
  }

  /** Puts one finger on each target. */
  async press(...targets: TouchTarget[]) {
    const points = await Promise.all(targets.map(resolveTarget));
    await this.dispatch('touchStart', points);
  }

  /** Moves each pressed finger to its target, one step per animation frame. */
  async move(...targets: TouchTarget[]) {
    const starts = this.points;
    const ends = await Promise.all(targets.map(resolveTarget));
    for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
      const progress = step / MOVE_STEP_COUNT;
      const points = starts.map((start, index) => {
        const end = ends[index] ?? start;
        return {
          x: start.x + (end.x - start.x) * progress,
          y: start.y + (end.y - start.y) * progress,
        };
      });
      await this.dispatch('touchMove', points);
      await this.page.waitForTimeout(FRAME_DURATION_MS);
    }
  }

  async release() {
    await this.dispatch('touchEnd', []);
  }

  private async dragAfter(
    holdDurationMs: number,
    start: TouchTarget,
    waypoints: TouchTarget[],
  ) {
    // Elements move during a drag, so their positions are read first.
    const points = await Promise.all(waypoints.map(resolveTarget));
    await this.press(start);
    await this.waitInPage(holdDurationMs);
    for (const point of points) {
      await this.move(point);
    }
    await this.waitInPage(RELEASE_DELAY_MS);
    await this.release();
  }

  /** Counts from the page's next frame, so a busy page still sees the whole duration. */
  private async waitInPage(durationMs: number) {
    await this.page.evaluate(async delayMs => {
      await new Promise(requestAnimationFrame);
      await new Promise(resolve => setTimeout(resolve, delayMs));
    }, durationMs);
  }

  private async dispatch(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    points: Point[],
  ) {
    this.points = points;
    await this.session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({ ...point, id })),
    });
  }
}
