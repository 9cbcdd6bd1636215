import {FC, useCallback, useMemo} from 'react';
import {AccessibilityActionEvent, AccessibilityInfo} from 'react-native';

import {ReorderControls} from 'components/content/ReorderableList';
import {Icon} from 'components/core/Icon';
import {Touchable} from 'components/core/Touchable';

interface DragHandleProps {
  itemName: string;
  controls: ReorderControls;
}

/** Starts a drag when it is touched, and offers screen readers "Move up" and "Move down" instead. */
export const DragHandle: FC<DragHandleProps> = ({itemName, controls: {index, itemCount, isDragging, startDrag, moveTo}}) => {
  const actions = useMemo(
    () =>
      [
        {name: 'moveUp', label: 'Move up', targetIndex: index - 1},
        {name: 'moveDown', label: 'Move down', targetIndex: index + 1},
      ].filter(({targetIndex}) => targetIndex >= 0 && targetIndex < itemCount),
    [index, itemCount],
  );

  const handleAction = useCallback(
    ({nativeEvent}: AccessibilityActionEvent) => {
      const action = actions.find(({name}) => name === nativeEvent.actionName);
      if (action) {
        moveTo(action.targetIndex);
        AccessibilityInfo.announceForAccessibility(`${itemName} is now ${action.targetIndex + 1} of ${itemCount}`);
      }
    },
    [actions, itemCount, itemName, moveTo],
  );

  return (
    <Touchable
      aria-label={`Reorder ${itemName}`}
      accessibilityActions={actions}
      onAccessibilityAction={handleAction}
      onPressIn={startDrag}
      style={{alignItems: 'center', alignSelf: 'stretch'}}>
      <Icon name="drag-vertical" color={isDragging ? 'primary' : 'textSecondary'} />
    </Touchable>
  );
};
