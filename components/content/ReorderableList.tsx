import {ReactElement, useCallback} from 'react';
import DraggableFlatList, {DragEndParams, RenderItemParams} from 'react-native-draggable-flatlist';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** Leaves short and horizontal movements to scrolling and the back gesture. */
const ACTIVATION_DISTANCE = 12;

export interface ReorderControls {
  index: number;
  itemCount: number;
  isDragging: boolean;
  startDrag: () => void;
  moveTo: (index: number) => void;
}

interface ReorderableListProps<Item> {
  items: Item[];
  renderItem: (item: Item, controls: ReorderControls) => ReactElement;
  onReorder: (items: Item[]) => unknown;
  header?: ReactElement;
  footer: ReactElement;
}

const getItemId = ({id}: {id: string}): string => id;

/** A screen's scrolling content, with the standard margins. Each item passes its controls to a `DragHandle`. */
export const ReorderableList = <Item extends {id: string}>({
  items,
  renderItem,
  onReorder,
  header,
  footer,
}: ReorderableListProps<Item>): ReactElement => {
  const insets = useSafeAreaInsets();
  const handleDragEnd = useCallback(({data}: DragEndParams<Item>) => void onReorder(data), [onReorder]);

  const renderRow = useCallback(
    ({item, drag, isActive}: RenderItemParams<Item>) => {
      const moveTo = (index: number): void => {
        const otherItems = items.filter(({id}) => id !== item.id);
        onReorder([...otherItems.slice(0, index), item, ...otherItems.slice(index)]);
      };
      return renderItem(item, {index: items.indexOf(item), itemCount: items.length, isDragging: isActive, startDrag: drag, moveTo});
    },
    [items, onReorder, renderItem],
  );

  return (
    <DraggableFlatList
      data={items}
      keyExtractor={getItemId}
      renderItem={renderRow}
      onDragEnd={handleDragEnd}
      activationDistance={ACTIVATION_DISTANCE}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      containerStyle={{flex: 1}}
      contentContainerStyle={{paddingHorizontal: 16, paddingBottom: insets.bottom + 16}}
    />
  );
};
