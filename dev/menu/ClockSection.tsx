import {FC, useCallback} from 'react';

import {Button} from 'components/content/Button';
import {Row} from 'components/core/Stack';
import {DevStore} from 'dev/environment/devStore';
import {MenuSection} from 'dev/menu/MenuSection';
import {DAY_MS, HOUR_MS} from 'domain/time/instant';
import {getLocalDate} from 'domain/time/localDate';
import {useNow} from 'hooks/useNow';
import {useTimeFormatter} from 'hooks/useTimeFormatter';

interface ClockAdjustment {
  label: string;
  adjustOffset: (offsetMs: number) => number;
}

const CLOCK_ADJUSTMENTS: ClockAdjustment[] = [
  {label: '−1 h', adjustOffset: offsetMs => offsetMs - HOUR_MS},
  {label: '+1 h', adjustOffset: offsetMs => offsetMs + HOUR_MS},
  {label: '+6 h', adjustOffset: offsetMs => offsetMs + 6 * HOUR_MS},
  {label: '+1 day', adjustOffset: offsetMs => offsetMs + DAY_MS},
  {label: 'Reset', adjustOffset: () => 0},
];

interface ClockSectionProps {
  devStore: DevStore;
}

const AdjustmentButton: FC<ClockSectionProps & ClockAdjustment> = ({devStore, label, adjustOffset}) => {
  const handlePress = useCallback(
    () => devStore.updateState({menuClockOffsetMs: adjustOffset(devStore.getState().menuClockOffsetMs)}),
    [devStore, adjustOffset],
  );
  return <Button variant="text" label={label} onPress={handlePress} />;
};

export const ClockSection: FC<ClockSectionProps> = ({devStore}) => {
  const now = useNow();
  const {formatTime} = useTimeFormatter('UTC');

  return (
    <MenuSection title={`Clock: ${getLocalDate(now, 'UTC')} ${formatTime(now)} UTC`}>
      <Row justify="space-between" wrap>
        {CLOCK_ADJUSTMENTS.map(adjustment => (
          <AdjustmentButton key={adjustment.label} devStore={devStore} {...adjustment} />
        ))}
      </Row>
    </MenuSection>
  );
};
