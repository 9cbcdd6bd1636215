import {FC, useCallback} from 'react';
import {Pressable, PressableProps, PressableStateCallbackType, StyleProp, ViewStyle} from 'react-native';

import {MIN_TARGET_SIZE} from 'theme/layout';

const TARGET_STYLE: ViewStyle = {minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, justifyContent: 'center'};

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A pressable area with the button role, the minimum target size and pressed feedback. */
export const Touchable: FC<TouchableProps> = ({style, disabled, ...pressableProps}) => {
  const getStyle = useCallback(
    ({pressed}: PressableStateCallbackType) => [TARGET_STYLE, style, pressed && {opacity: 0.6}, disabled && {opacity: 0.4}],
    [style, disabled],
  );
  return <Pressable role="button" disabled={disabled} style={getStyle} {...pressableProps} />;
};
