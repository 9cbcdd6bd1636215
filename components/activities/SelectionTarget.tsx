import {FC, PropsWithChildren, useCallback} from 'react';

import {Touchable} from 'components/core/Touchable';
import {PlanSelection} from 'domain/activities/planSelection';

interface SelectionTargetProps extends PropsWithChildren, PlanSelection {
  onSelect: (selection: PlanSelection) => void;
}

/** A button that opens the factors of an hour, a window or a day. Screen readers read its content. */
export const SelectionTarget: FC<SelectionTargetProps> = ({kind, start, onSelect, children}) => {
  const handlePress = useCallback(() => onSelect({kind, start}), [onSelect, kind, start]);
  return <Touchable onPress={handlePress}>{children}</Touchable>;
};
