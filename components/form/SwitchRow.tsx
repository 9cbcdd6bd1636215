import {FC, useCallback} from 'react';
import {View} from 'react-native';
import {Switch} from 'react-native-paper';

import {ListRow, ListRowProps} from 'components/content/ListRow';
import {Touchable} from 'components/core/Touchable';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'description' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => unknown;
  isDisabled?: boolean;
}

/** The whole row is the control, because a switch alone is smaller than the minimum target. */
export const SwitchRow: FC<SwitchRowProps> = ({value, onChange, isDisabled, ...rowProps}) => {
  const handlePress = useCallback(() => void onChange(!value), [onChange, value]);
  const indicator = (
    <View aria-hidden style={{pointerEvents: 'none'}}>
      <Switch value={value} />
    </View>
  );

  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={rowProps.title}
      accessibilityHint={rowProps.description}
      disabled={isDisabled}
      onPress={handlePress}>
      <ListRow {...rowProps} trailing={indicator} />
    </Touchable>
  );
};
