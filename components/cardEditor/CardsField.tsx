import {FC, PropsWithChildren, useCallback} from 'react';
import {Control, useController} from 'react-hook-form';

import {AddCardRow} from 'components/cardEditor/AddCardRow';
import {CardRow} from 'components/cardEditor/CardRow';
import {ReorderableList, ReorderControls} from 'components/content/ReorderableList';
import {Column, Row} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {CardType} from 'domain/card';
import {CardDraft, DashboardDraft} from 'domain/dashboard';
import {Provider} from 'domain/provider';
import {useServices} from 'hooks/useServices';

const HEADER = (
  <Row justify="space-between" paddingHorizontal={4} paddingVertical={8} wrap>
    <Text role="heading" variant="footnote" weight="bold" color="textSecondary">
      Cards
    </Text>
    <Text variant="footnote" color="textSecondary">
      Drag to reorder
    </Text>
  </Row>
);

interface CardsFieldProps extends PropsWithChildren {
  control: Control<DashboardDraft>;
  providers: Provider[];
}

/** A draggable list cannot sit in a scroll view, so it scrolls the form's other fields as its `children`. */
export const CardsField: FC<CardsFieldProps> = ({control, providers, children}) => {
  const {createUuid} = useServices();
  const {value: cards, onChange} = useController({control, name: 'cards'}).field;

  const addCard = useCallback(
    (type: CardType) => onChange([...cards, {id: createUuid(), type, options: {}}]),
    [cards, createUuid, onChange],
  );
  const updateCard = useCallback(
    (updatedCard: CardDraft) => onChange(cards.map(card => (card.id === updatedCard.id ? updatedCard : card))),
    [cards, onChange],
  );
  const removeCard = useCallback((cardId: string) => onChange(cards.filter(({id}) => id !== cardId)), [cards, onChange]);
  const renderCard = useCallback(
    (card: CardDraft, controls: ReorderControls) => (
      <CardRow card={card} controls={controls} providers={providers} onChange={updateCard} onRemove={removeCard} />
    ),
    [providers, removeCard, updateCard],
  );

  return (
    <ReorderableList
      items={cards}
      renderItem={renderCard}
      onReorder={onChange}
      header={HEADER}
      footer={
        <Column gap={12}>
          <AddCardRow cards={cards} onAdd={addCard} />
          {children}
        </Column>
      }
    />
  );
};
