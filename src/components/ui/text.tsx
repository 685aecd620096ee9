import { Children, createContext, use, type ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  colors,
  fontFamilies,
  TALL_SCRIPT_LINE_HEIGHT_RATIO,
  typography,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '@/constants/theme';

const TALL_SCRIPT_PATTERN = /[\u0900-\u097F\u0E00-\u0E7F]/;
const MAX_FONT_SCALE = 2;

const IsNestedContext = createContext(false);

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
};

function containsTallScript(children: ReactNode): boolean {
  return Children.toArray(children).some(
    (child) => typeof child === 'string' && TALL_SCRIPT_PATTERN.test(child),
  );
}

function getTallScriptStyle(fontSize: number) {
  return { lineHeight: Math.ceil(fontSize * TALL_SCRIPT_LINE_HEIGHT_RATIO), letterSpacing: 0 };
}

/** A nested `Text` inherits every property that it does not set. */
export function Text({
  variant,
  weight,
  color,
  align,
  style,
  children,
  'aria-live': liveRegion,
  ...props
}: TextProps) {
  const isNested = use(IsNestedContext);
  const variantName = variant ?? (isNested ? undefined : 'body');
  const colorName = color ?? (isNested ? undefined : 'gray900');
  const variantStyle = variantName && typography[variantName];

  return (
    <NativeText
      // Unlike View, React Native's Text does not translate `aria-live`.
      accessibilityLiveRegion={liveRegion === 'off' ? 'none' : liveRegion}
      // Avoids a last line of one word, and a break inside a Korean word.
      lineBreakStrategyIOS="standard"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        variantStyle,
        weight && { fontFamily: fontFamilies[weight] },
        colorName && { color: colors[colorName] },
        align && { textAlign: align },
        style,
        variantStyle &&
          containsTallScript(children) &&
          getTallScriptStyle(StyleSheet.flatten(style)?.fontSize ?? variantStyle.fontSize),
      ]}
    >
      <IsNestedContext value>{children}</IsNestedContext>
    </NativeText>
  );
}
