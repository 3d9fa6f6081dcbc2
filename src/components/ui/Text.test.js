import { render, screen } from '@testing-library/react-native';
import { Text } from './Text';

test.each([
  ['9:00 AM – 1:00 PM', '9:00\u00a0AM – 1:00\u00a0PM'],
  ['Waterloo, IA · 0.4 mi', 'Waterloo, IA · 0.4\u00a0mi'],
  ['15 minutes before', '15 minutes before'],
])('"%s" has no line break opportunity before a time or distance unit', (text, expected) => {
  render(<Text>{text}</Text>);

  expect(screen.toJSON().children).toEqual([expected]);
});

test('selectable text keeps its plain spaces', () => {
  render(<Text selectable>7:00 PM</Text>);

  expect(screen.toJSON().children).toEqual(['7:00 PM']);
});
