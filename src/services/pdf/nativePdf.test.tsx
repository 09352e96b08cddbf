import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { generatePDF } from 'react-native-html-to-pdf';
import { nativePdf, RENDER_TIMEOUT_MS } from './nativePdf';

jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { CacheDir: '/cache' }, mkdir: jest.fn(), mv: jest.fn() },
}));
jest.mock('uuid', () => ({ v4: () => 'id' }));
jest.useFakeTimers();

const REQUEST = { html: '<p>Plan</p>', fileName: 'U15 #1', paperSize: 'a4' };

beforeEach(() => {
  generatePDF.mockReset().mockResolvedValue({ filePath: '/tmp/random.pdf' });
});

test('an A4 page is white, keeps its backgrounds and has a margin', async () => {
  await nativePdf.createPdf(REQUEST);

  expect(generatePDF).toHaveBeenCalledWith({
    html: Platform.select({
      ios: '<p>Plan</p>',
      android: '<p>Plan</p><style>@page{margin:34pt}</style>',
    }),
    width: 595,
    height: 842,
    padding: 34,
    bgColor: '#FFFFFF',
    shouldPrintBackgrounds: true,
  });
});

test('a Letter page is 612 by 792 points', async () => {
  await nativePdf.createPdf({ ...REQUEST, paperSize: 'letter' });

  expect(generatePDF.mock.calls[0][0]).toMatchObject({
    width: 612,
    height: 792,
  });
});

test('the file gets its name in the cache, and an encoded URI', async () => {
  const file = await nativePdf.createPdf(REQUEST);

  expect(BlobUtil.fs.mv).toHaveBeenLastCalledWith(
    '/tmp/random.pdf',
    '/cache/exports/id/U15 #1.pdf',
  );
  expect(file.uri).toBe('file:///cache/exports/id/U15%20%231.pdf');
});

test('a render that hangs times out, and the next one starts only then', async () => {
  generatePDF.mockReturnValueOnce(new Promise(() => {}));

  const results = Promise.allSettled([
    nativePdf.createPdf(REQUEST),
    nativePdf.createPdf(REQUEST),
  ]);
  await jest.advanceTimersByTimeAsync(RENDER_TIMEOUT_MS - 1);
  expect(generatePDF).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1);

  expect(await results).toMatchObject([
    { status: 'rejected' },
    { status: 'fulfilled' },
  ]);
});
