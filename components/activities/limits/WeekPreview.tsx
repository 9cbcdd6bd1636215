import {sumBy} from 'es-toolkit';
import {FC, useState} from 'react';

import {DayChips} from 'components/activities/DayChips';
import {HourStrip} from 'components/activities/HourStrip';
import {Panel} from 'components/content/Panel';
import {Row} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {ActivityPlan, listRemainingWindows} from 'domain/activities/plan';
import {formatShortPlanDay, formatWindowCount} from 'domain/activities/windowText';
import {getLocationTitle} from 'domain/location';

/** The preview is pinned, so larger text would leave no room for the form. */
const MAX_FONT_SCALE = 1.2;

interface WeekPreviewProps {
  plan: ActivityPlan;
}

/** Each day's hours in windows, and the strip of the chosen day. */
export const WeekPreview: FC<WeekPreviewProps> = ({plan}) => {
  const [dayIndex, setDayIndex] = useState(0);
  const {location} = plan.inputs;
  const windows = listRemainingWindows(plan);
  const days = plan.days.map(({date}) => ({
    label: formatShortPlanDay(date, plan),
    detail: `${sumBy(windows, window => (window.date === date ? window.hours.length : 0))} h`,
  }));

  return (
    <Panel padding={12} style={{paddingBottom: 8}}>
      <Row gap={8} justify="space-between">
        <Text role="heading" aria-live="polite" weight="black" maxFontSizeMultiplier={MAX_FONT_SCALE} style={{flexShrink: 0}}>
          {`${formatWindowCount(windows.length)} this week`}
        </Text>
        <Text variant="footnote" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {`in ${getLocationTitle(location)}`}
        </Text>
      </Row>
      <DayChips role="radio" days={days} selectedIndexes={[dayIndex]} onPress={setDayIndex} />
      <HourStrip plan={plan} hours={plan.days[dayIndex]?.hours ?? []} />
    </Panel>
  );
};
