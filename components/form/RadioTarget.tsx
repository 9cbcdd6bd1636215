import {PropsWithChildren, ReactElement, useCallback} from 'react';
import {StyleProp, ViewStyle} from 'react-native';

import {IconName} from 'components/core/Icon';
import {Touchable} from 'components/core/Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

/** The props of every control that selects one of several options. */
export interface SingleSelectProps<Value> {
  /** Names the group of options. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => unknown;
}

interface RadioTargetProps<Value> extends PropsWithChildren {
  option: Option<Value>;
  isSelected: boolean;
  onSelect: (value: Value) => unknown;
  style?: StyleProp<ViewStyle>;
}

/** The pressable area and accessibility state of one option. */
export const RadioTarget = <Value,>({option, isSelected, onSelect, style, children}: RadioTargetProps<Value>): ReactElement => {
  const handlePress = useCallback(() => void onSelect(option.value), [onSelect, option.value]);
  return (
    <Touchable role="radio" aria-label={option.label} aria-checked={isSelected} onPress={handlePress} style={style}>
      {children}
    </Touchable>
  );
};
