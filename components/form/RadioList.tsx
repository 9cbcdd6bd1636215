import {ReactElement} from 'react';

import {ListGroup} from 'components/content/ListGroup';
import {ListRow} from 'components/content/ListRow';
import {Icon} from 'components/core/Icon';
import {RadioTarget, SingleSelectProps} from 'components/form/RadioTarget';

export const RadioList = <Value,>({label, options, value, onChange}: SingleSelectProps<Value>): ReactElement => (
  <ListGroup title={label}>
    {options.map(option => {
      const isSelected = option.value === value;
      const indicator = isSelected ? <Icon name="radiobox-marked" color="primary" /> : <Icon name="radiobox-blank" color="outline" />;
      return (
        <RadioTarget key={String(option.value)} option={option} isSelected={isSelected} onSelect={onChange}>
          <ListRow title={option.label} icon={option.icon} trailing={indicator} />
        </RadioTarget>
      );
    })}
  </ListGroup>
);
