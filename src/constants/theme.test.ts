import { avatarColors, colors, gradients } from '@/constants/theme';

const MIN_TEXT_CONTRAST = 4.5;

/** The relative luminance of a `#RRGGBB` colour, as WCAG 2 defines it. */
function getLuminance(color: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each<[string, string]>([
  [colors.gray600, colors.gray150],
  [colors.gray800, colors.lime300],
  [colors.lime700, colors.white],
  [colors.lime800, colors.lime100],
  [colors.white, colors.red600],
  [colors.red700, colors.red100],
  [colors.red900, colors.amber100],
  [colors.blue700, colors.blue100],
  [colors.gray300, gradients.slate.colors[1]],
  [colors.gray700, gradients.commute.colors[1]],
  ...avatarColors.map(({ foreground, background }): [string, string] => [foreground, background]),
])('%s text on %s meets WCAG AA', (foreground, background) => {
  const luminances = [getLuminance(foreground), getLuminance(background)];

  const actual = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);

  expect(actual).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
