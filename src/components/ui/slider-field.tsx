import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes } from '@/constants/theme';
import { playSelectionHaptic } from '@/utils/haptics';

import { FieldError } from './field';
import { Row } from './stack';
import { Text } from './text';

const THUMB_IMAGE = require('@/assets/controls/slider-thumb.png');
const THUMB_SIZE = 28;

type SliderFieldProps = {
  label: string;
  value: number;
  minimumValue: number;
  maximumValue: number;
  step: number;
  formatValue: (value: number) => string;
  /** Called on release, so that a drag renders only this component. */
  onChange: (value: number) => void;
  error?: string;
  testID?: string;
};

export function SliderField({
  label,
  value,
  formatValue,
  onChange,
  error,
  ...sliderProps
}: SliderFieldProps) {
  const [draggedValue, setDraggedValue] = useState<number | null>(null);
  const valueLabel = formatValue(draggedValue ?? value);

  // A screen reader adjusts the value without starting or completing a drag.
  function handleValueChange(nextValue: number) {
    if (draggedValue === null) onChange(nextValue);
    else setDraggedValue(nextValue);
  }

  function handleSlidingComplete(nextValue: number) {
    playSelectionHaptic();
    setDraggedValue(null);
    onChange(nextValue);
  }

  return (
    <View>
      <Row justify="space-between" gap="sm" isWrapping>
        <Text weight="medium" color="gray700">
          {label}
        </Text>
        <Text variant="bodyLarge" weight="bold">
          {valueLabel}
        </Text>
      </Row>
      <Slider
        {...sliderProps}
        // The native slider does not translate `aria-` props.
        accessibilityLabel={label}
        accessibilityValue={{ text: valueLabel }}
        aria-valuemin={sliderProps.minimumValue}
        aria-valuemax={sliderProps.maximumValue}
        aria-valuenow={draggedValue ?? value}
        aria-valuetext={valueLabel}
        value={value}
        tapToSeek
        onSlidingStart={() => setDraggedValue(value)}
        onValueChange={handleValueChange}
        onSlidingComplete={handleSlidingComplete}
        minimumTrackTintColor={colors.lime700}
        maximumTrackTintColor={colors.gray200}
        thumbImage={THUMB_IMAGE}
        thumbSize={THUMB_SIZE}
        style={styles.slider}
      />
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: sizes.touchTarget },
});
