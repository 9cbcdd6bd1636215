import {FC, useCallback} from 'react';

import {Column, Row} from 'components/core/Stack';
import {SegmentedControl} from 'components/form/SegmentedControl';
import {Text} from 'components/text/Text';
import {DISPLAY_UNITS, Units, unitsSchema} from 'domain/units';

const CONTROL_WIDTH = 200;
const LABEL_WIDTH = 106;

interface UnitsPickerProps {
  value: Units;
  onChange: (value: Units) => unknown;
}

interface UnitRowProps extends UnitsPickerProps {
  label: string;
  quantity: keyof Units;
}

const UnitRow: FC<UnitRowProps> = ({label, quantity, value, onChange}) => {
  const options = unitsSchema.shape[quantity].options.map(unit => ({value: unit, label: DISPLAY_UNITS[unit].label}));
  const handleChange = useCallback((unit: Units[keyof Units]) => onChange({...value, [quantity]: unit}), [onChange, quantity, value]);

  return (
    <Row gap={4} wrap>
      <Text style={{flexGrow: 1, minWidth: LABEL_WIDTH}}>{label}</Text>
      <Column style={{flexGrow: 1, flexBasis: CONTROL_WIDTH}}>
        <SegmentedControl label={label} options={options} value={value[quantity]} onChange={handleChange} />
      </Column>
    </Row>
  );
};

/** One row per quantity. It has its own padding, to sit in a `ListGroup`. */
export const UnitsPicker: FC<UnitsPickerProps> = props => (
  <Column gap={8} paddingHorizontal={16} paddingVertical={12}>
    <UnitRow label="Temperature" quantity="temp" {...props} />
    <UnitRow label="Wind" quantity="wind" {...props} />
    <UnitRow label="Rain" quantity="rain" {...props} />
    <UnitRow label="Pressure" quantity="pressure" {...props} />
  </Column>
);
