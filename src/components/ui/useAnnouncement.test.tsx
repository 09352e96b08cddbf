import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Banner } from './Banner';
import { TextField } from './TextField';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announce.mockClear());

test('a field announces its error once', () => {
  const { rerender } = render(
    <TextField label="Title" error="Enter a title." />,
  );

  rerender(<TextField label="Title" error="Enter a title." value=" " />);

  expect(announce.mock.calls).toEqual([['Enter a title.']]);
});

test('only a red banner is announced', () => {
  render(
    <>
      <Banner message="You are offline." />
      <Banner tone="red" message="Wrong password." />
    </>,
  );

  expect(announce.mock.calls).toEqual([['Wrong password.']]);
});
