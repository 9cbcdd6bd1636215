import {sumBy} from 'es-toolkit';
import {FC, useState} from 'react';

import {HourStrip} from 'components/activities/HourStrip';
import {CELL_WIDTH} from 'components/activities/ScoreStrip';
import {Panel} from 'components/content/Panel';
import {Row} from 'components/core/Stack';
import {RadioTarget} from 'components/form/RadioTarget';
import {Text} from 'components/text/Text';
import {ActivityPlan, listRemainingWindows} from 'domain/activities/plan';
import {formatShortPlanDay, formatWindowCount} from 'domain/activities/windowText';
import {useTheme} from 'hooks/useTheme';
import {RADII} from 'theme/layout';

/** The preview is pinned, so larger text would leave no room for the form. */
const MAX_FONT_SCALE = 1.2;

interface WeekPreviewProps {
  plan: ActivityPlan;
}

/** Each day's hours in windows, and the strip of the chosen day. */
export const WeekPreview: FC<WeekPreviewProps> = ({plan}) => {
  const {colors} = useTheme();
  const [dayIndex, setDayIndex] = useState(0);
  const {location} = plan.inputs;
  const windows = listRemainingWindows(plan);

  return (
    <Panel gap={4} padding={12} style={{marginHorizontal: 16, marginBottom: 4}}>
      <Row gap={8} justify="space-between">
        <Text role="heading" aria-live="polite" weight="black" maxFontSizeMultiplier={MAX_FONT_SCALE} style={{flexShrink: 0}}>
          {`${formatWindowCount(windows.length)} this week`}
        </Text>
        <Text variant="footnote" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {`in ${location.nearestTown ?? location.name}`}
        </Text>
      </Row>
      <Row role="radiogroup" aria-label="Previewed day">
        {plan.days.map(({date}, index) => {
          const dayText = formatShortPlanDay(date, plan);
          const hourCount = sumBy(windows, window => (window.date === date ? window.hours.length : 0));
          const isSelected = index === dayIndex;
          return (
            <RadioTarget
              key={date}
              option={{value: index, label: `${dayText}, ${hourCount} h in windows`}}
              isSelected={isSelected}
              onSelect={setDayIndex}
              style={[
                {flexGrow: 1, minWidth: CELL_WIDTH, alignItems: 'center', borderRadius: RADII.badge, borderWidth: 1},
                isSelected ? {backgroundColor: colors.primaryContainer, borderColor: colors.primary} : {borderColor: 'transparent'},
              ]}>
              <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {dayText}
              </Text>
              <Text
                variant="footnote"
                weight="black"
                color={hourCount > 0 ? 'statusPass' : 'textSecondary'}
                maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {`${hourCount} h`}
              </Text>
            </RadioTarget>
          );
        })}
      </Row>
      <HourStrip plan={plan} hours={plan.days[dayIndex]?.hours ?? []} />
    </Panel>
  );
};
