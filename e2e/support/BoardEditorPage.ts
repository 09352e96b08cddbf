import type { Locator, Page } from '@playwright/test';
import type { Device } from './Device';
import { getPoint, type Point } from './Touch';

/** Where each recorded token is, in one animation frame. */
export interface PlaybackSample {
  timeMs: number;
  points: Point[];
}

/** Drives the Board Editor by touch. Points are fractions of the board's width and height. */
export class BoardEditorPage {
  /** The taps and drags made through this object. */
  gestureCount = 0;

  private readonly page: Page;
  readonly board: Locator;

  constructor(private readonly device: Device) {
    this.page = device.page;
    this.board = this.page.getByTestId('board');
  }

  /** Opens an empty board from the library. */
  static async openNew(device: Device): Promise<BoardEditorPage> {
    await device.openTab('Library');
    await device.page
      .getByRole('button', { name: /New exercise|Create your first exercise/ })
      .first()
      .tap();
    return BoardEditorPage.waitUntilOpen(device);
  }

  /** Opens the board of the exercise with `title`, through the library and its details. */
  static async openSaved(
    device: Device,
    title: string,
  ): Promise<BoardEditorPage> {
    await device.openTab('Library');
    await device.page.getByRole('button', { name: title }).first().tap();
    await device.page.getByRole('button', { name: 'Edit board' }).tap();
    return BoardEditorPage.waitUntilOpen(device);
  }

  static async waitUntilOpen(device: Device): Promise<BoardEditorPage> {
    const editor = new BoardEditorPage(device);
    await editor.board.locator('svg').first().waitFor();
    return editor;
  }

  getToken(type: string, label = ''): Locator {
    return this.board.getByTestId(`token-${type}-${label}`);
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getScreenPoint(fraction: Point): Promise<Point> {
    return getPoint(this.board, fraction);
  }

  async pressButton(name: string | RegExp) {
    this.gestureCount += 1;
    await this.getButton(name).tap();
  }

  async selectTool(name: string) {
    const tool = this.page.getByRole('radio', { name, exact: true });
    const { x } = await getPoint(tool);
    const isScrolledOut = x < 0 || x > (this.page.viewportSize()?.width ?? 0);
    this.gestureCount += isScrolledOut ? 2 : 1;
    await tool.tap();
  }

  async tap(fraction: Point) {
    this.gestureCount += 1;
    await this.device.touch.tap(await this.getScreenPoint(fraction));
  }

  async drag(start: Point, ...waypoints: Point[]) {
    this.gestureCount += 1;
    const points = await Promise.all(
      waypoints.map(point => this.getScreenPoint(point)),
    );
    await this.device.touch.drag(await this.getScreenPoint(start), ...points);
  }

  /** Waits until no sheet is on screen, since a sheet applies its choice as it leaves. */
  async waitForSheetExit() {
    await this.page.getByRole('dialog').waitFor({ state: 'detached' });
  }

  async chooseSurface(sport: string, ...choices: string[]) {
    await this.pressButton('More');
    await this.pressButton(/^Sport and surface(?!:)/);
    const sheet = this.page.getByRole('dialog');
    await sheet.getByRole('radio', { name: sport }).tap();
    for (const name of choices) {
      await sheet.getByLabel(name, { exact: true }).tap();
    }
    await this.pressButton('Done');
    await this.waitForSheetExit();
  }

  async saveAs(title: string) {
    await this.pressButton('Save');
    await this.page
      .getByRole('dialog')
      .getByLabel('Title', { exact: true })
      .fill(title);
    await this.pressButton('Save to library');
    await this.board.waitFor({ state: 'detached' });
  }

  /** Presses Play, and returns the screen points of the tokens in every animation frame until editing resumes. */
  async recordPlayback(tokenIds: string[]): Promise<PlaybackSample[]> {
    const recording = this.board.evaluate(
      (board, ids) =>
        new Promise<PlaybackSample[]>(resolve => {
          const samples: PlaybackSample[] = [];
          const timer = setInterval(() => {
            if (document.querySelector('[aria-label="Stop"]')) {
              const points = ids.map(id => {
                const box = board
                  .querySelector(`[data-testid="token-${id}"]`)!
                  .getBoundingClientRect();
                return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
              });
              samples.push({ timeMs: performance.now(), points });
            } else if (samples.length > 0) {
              clearInterval(timer);
              resolve(samples);
            }
          }, 16);
        }),
      tokenIds,
    );
    await this.pressButton('Play');
    return recording;
  }
}
