import { addFrame, setFrameDuration } from '../src/domain/board/frameEdits';
import {
  createTwoPlayerBoard,
  OPEN_SPACE,
  PASSER,
  withLine,
} from '../test/boards';
import { expect, test } from './support/fixtures';
import { getPoint } from './support/Touch';

const RUN_BOARD = setFrameDuration(
  addFrame(withLine(createTwoPlayerBoard(), 'run', PASSER, OPEN_SPACE)).board,
  1,
  1000,
);

let readRunnerY: () => Promise<number>;

test.beforeEach(async ({ device, coach, server, page }) => {
  await coach.createDocument('exercise', {
    title: 'Third-man run',
    ...RUN_BOARD,
  });
  await device.launchSignedIn(await server.createStaffMember(coach, 'viewer'));
  await device.openTab('Library');
  await page.getByRole('button', { name: 'Third-man run' }).tap();
  await page.getByRole('button', { name: 'Full screen' }).tap();
  await page.getByRole('button', { name: 'Next step' }).waitFor();
  const runner = page.getByTestId('token-playerA-1').filter({ visible: true });
  await runner.waitFor();
  readRunnerY = async () => Math.round((await getPoint(runner)).y);
});

test('a loop returns to the start and goes on playing', async ({ page }) => {
  const startY = await readRunnerY();
  const pollRunnerY = () => expect.poll(readRunnerY, { intervals: [50] });
  await page.getByRole('switch', { name: 'Loop' }).tap();
  await page.getByRole('button', { name: 'Play', exact: true }).tap();

  await pollRunnerY().toBeLessThan(startY - 50);
  await pollRunnerY().toBe(startY);
  await pollRunnerY().toBeLessThan(startY - 50);
});

test('scrubbing to the middle shows the run half done', async ({
  device,
  page,
}) => {
  const slider = page.getByRole('slider');
  const startY = await readRunnerY();
  await page.getByRole('button', { name: 'Next step' }).tap();
  await expect(slider).toHaveAttribute('aria-valuenow', '2');
  const endY = await readRunnerY();

  await device.touch.drag(await getPoint(slider, { x: 0.9, y: 0.5 }), slider);

  await expect.poll(readRunnerY).toBeCloseTo((startY + endY) / 2, -1);
});

test('a frame is shared as a PNG', async ({ device, page }) => {
  await page
    .getByRole('button', { name: 'Share this frame as an image' })
    .tap();
  await page.getByRole('button', { name: 'Share image' }).tap();

  await expect
    .poll(() => device.getSharedItems())
    .toMatchObject([
      {
        fileName: 'Third-man run Frame 1 of 2',
        base64: expect.stringMatching(/^iVBORw0KGgo/),
      },
    ]);
});
