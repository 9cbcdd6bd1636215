import {FC, useCallback} from 'react';

import {ListGroup} from 'components/content/ListGroup';
import {ListRow} from 'components/content/ListRow';
import {Sheet} from 'components/content/Sheet';
import {Tag} from 'components/content/Tag';
import {Icon} from 'components/core/Icon';
import {Row} from 'components/core/Stack';
import {Touchable} from 'components/core/Touchable';
import {CARD_DEFINITIONS} from 'components/dashboard/cardDefinitions';
import {Text} from 'components/text/Text';
import {CARD_TYPES, CardType, MAX_CARD_COUNT} from 'domain/card';
import {CardDraft} from 'domain/dashboard';
import {useDisclosure} from 'hooks/useDisclosure';

interface CatalogueRowProps {
  type: CardType;
  cards: CardDraft[];
  onAdd: (type: CardType) => void;
}

const CatalogueRow: FC<CatalogueRowProps> = ({type, cards, onAdd}) => {
  const {title, description, icon, optionNames} = CARD_DEFINITIONS[type];
  const handlePress = useCallback(() => onAdd(type), [onAdd, type]);
  // Without options, a second card of a type would be identical to the first.
  const canAdd = optionNames.length > 0 || !cards.some(card => card.type === type);

  return (
    <ListRow
      title={title}
      description={description}
      icon={icon}
      trailing={canAdd ? <Icon name="plus-circle-outline" color="primary" /> : <Tag label="Added" tone="neutral" />}
      onPress={canAdd ? handlePress : undefined}
    />
  );
};

/** The last row of the card list. It opens the catalogue. */
export const AddCardRow: FC<Omit<CatalogueRowProps, 'type'>> = ({cards, onAdd}) => {
  const {isOpen, open, close} = useDisclosure();
  const isFull = cards.length >= MAX_CARD_COUNT;
  const handleAdd = useCallback(
    (type: CardType) => {
      close();
      onAdd(type);
    },
    [close, onAdd],
  );

  return (
    <>
      <Touchable disabled={isFull} onPress={open}>
        <Row
          background="surface"
          radius="card"
          gap={8}
          padding={12}
          style={cards.length > 0 && {borderTopLeftRadius: 0, borderTopRightRadius: 0}}>
          <Icon name="plus-circle" size={22} color="primary" />
          <Text weight="bold" color="primary">
            {isFull ? `A dashboard holds up to ${MAX_CARD_COUNT} cards` : 'Add a card'}
          </Text>
        </Row>
      </Touchable>
      {isOpen && (
        <Sheet title="Add a card" onClose={close}>
          <ListGroup>
            {CARD_TYPES.map(type => (
              <CatalogueRow key={type} type={type} cards={cards} onAdd={handleAdd} />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
};
