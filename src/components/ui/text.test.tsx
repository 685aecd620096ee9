import { render, screen } from '@testing-library/react-native';

import { Text } from '@/components/ui/text';

test.each([
  ['Rooms', 32],
  ['कमरे', 39],
  ['ห้องที่ว่าง', 39],
])('the title %s has a line height of %d', (text, expected) => {
  render(<Text variant="title">{text}</Text>);

  expect(screen.getByText(text)).toHaveStyle({ lineHeight: expected });
});

test('the line height of a tall script follows an overridden font size', () => {
  render(<Text style={{ fontSize: 40 }}>का</Text>);

  expect(screen.getByText('का')).toHaveStyle({ lineHeight: 64 });
});
