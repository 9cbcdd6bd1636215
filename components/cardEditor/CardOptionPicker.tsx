import {omit} from 'es-toolkit';
import {FC, useCallback} from 'react';

import {ACTIVITY_ICONS} from 'components/activities/activityIcons';
import {Sheet} from 'components/content/Sheet';
import {Icon} from 'components/core/Icon';
import {Row} from 'components/core/Stack';
import {Touchable} from 'components/core/Touchable';
import {CARD_DEFINITIONS} from 'components/dashboard/cardDefinitions';
import {DETAIL_OPTIONS} from 'components/details/detailOptions';
import {RadioList} from 'components/form/RadioList';
import {Option} from 'components/form/RadioTarget';
import {Text} from 'components/text/Text';
import {ACTIVITY_IDS, ACTIVITY_NAMES} from 'domain/activities/activityId';
import {CardDraft} from 'domain/dashboard';
import {DETAIL_DEFINITIONS} from 'domain/details/detailDefinitions';
import {Provider} from 'domain/provider';
import {useDisclosure} from 'hooks/useDisclosure';

type OptionName = keyof CardDraft['options'];

/** The first choice is the one that applies while the option is not set. */
const OPTION_DEFINITIONS: Record<
  OptionName,
  {label: string; listChoices: (providers: Provider[]) => readonly Option<string | undefined>[]}
> = {
  variable: {
    label: 'Variable',
    listChoices: () => DETAIL_OPTIONS.map(option => ({...option, label: DETAIL_DEFINITIONS[option.value].title})),
  },
  activityId: {
    label: 'Activity',
    listChoices: () => [
      {value: undefined, label: 'My activities', icon: 'format-list-bulleted'},
      ...ACTIVITY_IDS.map(id => ({value: id, label: ACTIVITY_NAMES[id], icon: ACTIVITY_ICONS[id]})),
    ],
  },
  provider: {
    label: 'Provider',
    listChoices: providers => [
      {value: undefined, label: 'Preferred provider'},
      ...providers.map(({id, name}) => ({value: id, label: name})),
    ],
  },
};

interface CardOptionPickerProps {
  card: CardDraft;
  optionName: OptionName;
  providers: Provider[];
  onChange: (card: CardDraft) => void;
}

export const CardOptionPicker: FC<CardOptionPickerProps> = ({card, optionName, providers, onChange}) => {
  const {isOpen, open, close} = useDisclosure();
  const {title} = CARD_DEFINITIONS[card.type];
  const {label, listChoices} = OPTION_DEFINITIONS[optionName];
  const choices = listChoices(providers);
  const selectedChoice = choices.find(({value}) => value === card.options[optionName]) ?? choices[0];

  const handleChange = useCallback(
    (value: string | undefined) => {
      close();
      onChange({...card, options: value === undefined ? omit(card.options, [optionName]) : {...card.options, [optionName]: value}});
    },
    [card, close, onChange, optionName],
  );

  return (
    <>
      <Touchable aria-label={`${label} for ${title}: ${selectedChoice?.label}`} onPress={open} style={{maxWidth: '100%'}}>
        <Row>
          <Text variant="label" weight="bold" color="primary">
            {selectedChoice?.label}
          </Text>
          <Icon name="chevron-down" size={18} color="primary" />
        </Row>
      </Touchable>
      {isOpen && (
        <Sheet title={title} onClose={close}>
          <RadioList label={label} options={choices} value={selectedChoice?.value} onChange={handleChange} />
        </Sheet>
      )}
    </>
  );
};
