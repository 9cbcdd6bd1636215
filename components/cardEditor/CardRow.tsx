import {FC, useCallback} from 'react';
import {StyleSheet} from 'react-native';

import {CardOptionPicker} from 'components/cardEditor/CardOptionPicker';
import {DragHandle} from 'components/content/DragHandle';
import {IconButton} from 'components/content/IconButton';
import {ReorderControls} from 'components/content/ReorderableList';
import {Icon} from 'components/core/Icon';
import {Row} from 'components/core/Stack';
import {CARD_DEFINITIONS} from 'components/dashboard/cardDefinitions';
import {Text} from 'components/text/Text';
import {CardDraft} from 'domain/dashboard';
import {Provider} from 'domain/provider';
import {useTheme} from 'hooks/useTheme';
import {RADII} from 'theme/layout';

interface CardRowProps {
  card: CardDraft;
  controls: ReorderControls;
  providers: Provider[];
  onChange: (card: CardDraft) => void;
  onRemove: (cardId: string) => void;
}

export const CardRow: FC<CardRowProps> = ({card, controls, providers, onChange, onRemove}) => {
  const {colors} = useTheme();
  const {title, icon, optionNames} = CARD_DEFINITIONS[card.type];
  const {index, isDragging} = controls;
  const handleRemove = useCallback(() => onRemove(card.id), [card.id, onRemove]);

  return (
    <Row
      background="surface"
      style={[
        styles.row,
        index === 0 && styles.firstRow,
        isDragging && styles.draggedRow,
        {borderColor: isDragging ? colors.primary : colors.divider},
      ]}>
      <DragHandle itemName={title} controls={controls} />
      <Row flex={1} justify="flex-end" wrap style={styles.labels}>
        <Row gap={12} paddingVertical={8} style={styles.title}>
          <Icon name={icon} size={20} />
          <Text weight={isDragging ? 'bold' : 'regular'}>{title}</Text>
        </Row>
        {optionNames.map(optionName => (
          <CardOptionPicker key={optionName} card={card} optionName={optionName} providers={providers} onChange={onChange} />
        ))}
      </Row>
      <IconButton icon="minus-circle-outline" label={`Remove ${title}`} color="textSecondary" onPress={handleRemove} />
    </Row>
  );
};

const styles = StyleSheet.create({
  row: {minHeight: 48, borderBottomWidth: StyleSheet.hairlineWidth},
  firstRow: {borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card},
  draggedRow: {borderRadius: RADII.card, borderWidth: 1, borderBottomWidth: 1, transform: [{scale: 1.03}]},
  labels: {columnGap: 8},
  title: {flexGrow: 1, maxWidth: '100%'},
});
