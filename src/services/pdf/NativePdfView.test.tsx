import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativePdfView } from './NativePdfView';

jest.mock('react-native-pdf', () => 'Pdf');

test('the viewer gets the file and does not trust every certificate', () => {
  render(<NativePdfView uri="file:///cache/plan.pdf" />);

  expect(screen.root.props).toMatchObject({
    source: { uri: 'file:///cache/plan.pdf' },
    trustAllCerts: false,
  });
});

test('onLoad receives the page count', () => {
  const onLoad = jest.fn();
  render(<NativePdfView uri="file:///cache/plan.pdf" onLoad={onLoad} />);

  fireEvent(screen.root, 'loadComplete', 3, '/cache/plan.pdf');

  expect(onLoad).toHaveBeenCalledWith(3);
});
