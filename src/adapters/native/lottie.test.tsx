import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { NativeLottieView } from '@/adapters/native/lottie';
import offlineAnimation from '@/assets/animations/offline.json';

jest.mock('lottie-react-native', () => jest.requireActual('react-native').View);

test.each([
  [true, 1],
  [false, 0],
])('with reduced motion %s, the still frame appears %d times', (isMotionReduced, expected) => {
  jest
    .spyOn(jest.requireMock('react-native-reanimated'), 'useReducedMotion')
    .mockReturnValue(isMotionReduced);

  render(
    <NativeLottieView
      source={offlineAnimation}
      width={240}
      height={200}
      stillFrame={<Text>Still frame</Text>}
    />,
  );

  expect(screen.queryAllByText('Still frame')).toHaveLength(expected);
});
