import { parseListText } from './listText';

test.each([
  'Scan\nOpen up',
  '- Scan\r\n- Open up\r\n',
  '•Scan\n\n•\tOpen up',
  '1. Scan\n2) Open up',
])('%j gives two clean items', text => {
  expect(parseListText(text)).toEqual(['Scan', 'Open up']);
});

test.each(['1.5 m apart', '4-4-2 shape', '-5 points for a miss'])(
  '%j keeps its leading number',
  text => {
    expect(parseListText(text)).toEqual([text]);
  },
);
