import {FC, useCallback, useEffect, useState} from 'react';

import {Icon} from 'components/core/Icon';
import {Column, Row} from 'components/core/Stack';
import {Touchable} from 'components/core/Touchable';
import {Text} from 'components/text/Text';
import {useFontScale} from 'hooks/useFontScale';
import {MIN_TARGET_SIZE} from 'theme/layout';

const REPEAT_INTERVAL_MS = 100;
const MIN_VALUE_WIDTH = 68;

interface StepButtonProps {
  label: string;
  direction: -1 | 1;
  onStep: (direction: -1 | 1) => void;
}

const StepButton: FC<StepButtonProps> = ({label, direction, onStep}) => {
  const [isHeld, setIsHeld] = useState(false);
  const handleStep = useCallback(() => onStep(direction), [onStep, direction]);
  const handleLongPress = useCallback(() => setIsHeld(true), []);
  const handlePressOut = useCallback(() => setIsHeld(false), []);

  useEffect(() => {
    const timer = isHeld ? setInterval(handleStep, REPEAT_INTERVAL_MS) : undefined;
    return () => clearInterval(timer);
  }, [isHeld, handleStep]);

  return (
    <Touchable
      aria-label={label}
      onPress={handleStep}
      onLongPress={handleLongPress}
      onPressOut={handlePressOut}
      style={{alignItems: 'center'}}>
      <Icon name={direction > 0 ? 'plus' : 'minus'} size={20} color="primary" />
    </Touchable>
  );
};

interface StepperProps extends Pick<StepButtonProps, 'onStep'> {
  label: string;
  /** Names the value for screen readers where `label` alone is ambiguous. */
  accessibilityLabel?: string;
  valueText: string;
}

/** A value between minus and plus buttons, which repeat while held. Put it in a row that wraps. */
export const Stepper: FC<StepperProps> = ({label, accessibilityLabel = label, valueText, onStep}) => (
  <Column gap={4} style={{flexGrow: 1, flexBasis: 2 * MIN_TARGET_SIZE + MIN_VALUE_WIDTH * useFontScale()}}>
    <Text variant="footnote" color="textSecondary" aria-hidden>
      {label}
    </Text>
    <Row background="surfaceVariant" radius="control">
      <StepButton label={`Decrease ${accessibilityLabel}, ${valueText}`} direction={-1} onStep={onStep} />
      <Text weight="black" align="center" aria-live="polite" style={{flex: 1}}>
        {valueText}
      </Text>
      <StepButton label={`Increase ${accessibilityLabel}, ${valueText}`} direction={1} onStep={onStep} />
    </Row>
  </Column>
);
