import { fireEvent, screen } from '@testing-library/react-native';
import { TestApp } from '../../../test/TestApp';

function seedSession(sessionFields = {}) {
  const app = new TestApp();
  const exercise = app.club.createDocument('exercise', { title: 'Rondo' });
  const session = app.club.createDocument('session', {
    exerciseIds: [exercise.id],
    ...sessionFields,
  });
  return { app, exercise, session };
}

async function openPreview(app, { documentType, id }) {
  await app.launch();
  await app.navigate('PdfPreview', { documentType, documentId: id });
  await app.settle();
}

test('a session whose exercises were all removed is not printed', async () => {
  const { app, exercise, session } = seedSession();
  app.club.saveDocument({ ...exercise, deleted: true });

  await openPreview(app, session);

  expect(screen.getByText('Add at least one exercise')).toBeOnTheScreen();
  expect(app.services.pdf.requests).toEqual([]);
});

test('Retry prints again after a failure', async () => {
  const { app, session } = seedSession();
  app.services.pdf.isFailing = true;
  await openPreview(app, session);

  app.services.pdf.isFailing = false;
  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
});

test('a file that cannot be shown offers Retry', async () => {
  const { app, session } = seedSession();
  await openPreview(app, session);

  fireEvent(
    await screen.findByTestId('pdf-view'),
    'error',
    new Error('damaged file'),
  );

  expect(
    await screen.findByRole('button', { name: 'Retry' }),
  ).toBeOnTheScreen();
});

test('the paper size follows the region', async () => {
  const { app, session } = seedSession();
  app.services.locale.settings.paperSize = 'letter';

  await openPreview(app, session);

  expect(app.services.pdf.requests).toMatchObject([{ paperSize: 'letter' }]);
});

test('a title with slashes gives a valid file name', async () => {
  const { app, session } = seedSession({
    title: 'Attack/defence',
    date: '2027-01-12',
  });

  await openPreview(app, session);

  expect(app.services.pdf.requests[0].fileName).toBe(
    'Attack defence 2027-01-12',
  );
});

test('an unrelated change does not print again', async () => {
  const { app, session } = seedSession();
  await openPreview(app, session);

  app.club.createDocument('team');
  await app.settle();

  expect(app.services.pdf.requests).toHaveLength(1);
});

test('the share sheet gets the file of the chosen layout', async () => {
  const { app, session } = seedSession();
  await openPreview(app, session);

  fireEvent.press(screen.getByRole('tab', { name: 'Compact' }));
  await app.settle();
  fireEvent.press(screen.getByRole('button', { name: 'Share or print' }));

  expect(app.services.pdf.requests[1].html).toContain('cards');
  expect(app.services.share.items).toEqual([
    {
      type: 'file',
      uri: app.services.pdf.files[1].uri,
      mimeType: 'application/pdf',
    },
  ]);
});

test.each([
  ['exercise', 'Rondo 4 v 2'],
  ['matchSetup', 'Harbour Town'],
])(
  'a document of type %s is printed under the club’s name',
  async (documentType, title) => {
    const app = new TestApp();

    await openPreview(app, app.club.createDocument(documentType));

    expect(app.services.pdf.requests[0].html).toMatch(
      new RegExp(`Riverside FC.*${title}`, 's'),
    );
  },
);
