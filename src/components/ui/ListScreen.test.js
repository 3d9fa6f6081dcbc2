import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ListScreen } from './ListScreen';

jest.mock('expo-router', () => ({ useScrollToTop() {} }));

const LAYOUT_EVENT = { nativeEvent: { layout: { width: 390, height: 60 } } };

function NameList({ names }) {
  return <ListScreen data={names} renderItem={({ item }) => <Text>{item}</Text>} />;
}

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

test('a layout event that arrives after the list has shrunk is ignored', async () => {
  render(<NameList names={['Ada', 'Eli', 'Max']} />);
  const handleLayout = findLayoutHandler(await screen.findByText('Max'));

  screen.rerender(<NameList names={['Ada']} />);

  expect(() => handleLayout(LAYOUT_EVENT)).not.toThrow();
});
