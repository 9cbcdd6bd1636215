import {FC, useCallback, useLayoutEffect} from 'react';

import {ScoreBadge} from 'components/activities/ScoreBadge';
import {WindowTitle} from 'components/activities/WindowTitle';
import {AccessoryRow} from 'components/content/AccessoryRow';
import {Touchable} from 'components/core/Touchable';
import {Text} from 'components/text/Text';
import {Activity} from 'domain/activities/activity';
import {summarizeNoWindowCause} from 'domain/activities/factorText';
import {findNoWindowCause} from 'domain/activities/noWindowCause';
import {ActivityPlan, findBestWindow} from 'domain/activities/plan';
import {ActivityWindow} from 'domain/activities/windows';
import {summarizeWindow} from 'domain/activities/windowText';
import {getLocationTitle, Location} from 'domain/location';
import {LocalDate} from 'domain/time/localDate';
import {MISSING_VALUE_TEXT, Units} from 'domain/units';
import {useActivityPlan} from 'hooks/useActivityPlan';
import {useForecast} from 'hooks/useForecast';
import {useUnits} from 'hooks/useUnits';

const describeDay = (plan: ActivityPlan, date: LocalDate, units: Units): string => {
  const day = plan.days.find(candidate => candidate.date === date);
  const window = findBestWindow(plan, date);
  if (window) {
    return summarizeWindow(window, units);
  }
  if (day === undefined) {
    return "This date isn't in the coming week there";
  }
  return day.windows.length > 0 ? 'No window left' : `No window · ${summarizeNoWindowCause(findNoWindowCause(day.hours, plan), units)}`;
};

interface RankedLocationRowProps {
  location: Location;
  activity: Activity;
  date: LocalDate;
  rank: number;
  /** Each row loads its own forecast, so it reports the window by which the list orders it. */
  onBestWindowChange: (locationId: string, window: ActivityWindow | undefined) => void;
  onPress: (locationId: string) => unknown;
}

export const RankedLocationRow: FC<RankedLocationRowProps> = ({location, activity, date, rank, onBestWindowChange, onPress}) => {
  const units = useUnits();
  const {forecast, isLoading} = useForecast(location);
  const plan = useActivityPlan(activity, location, forecast);
  const window = plan && findBestWindow(plan, date);
  const statusText = forecast || isLoading ? 'Loading…' : 'Forecast unavailable';

  useLayoutEffect(() => onBestWindowChange(location.id, window), [onBestWindowChange, location.id, window]);
  const handlePress = useCallback(() => void onPress(location.id), [onPress, location.id]);

  return (
    <Touchable onPress={handlePress}>
      <AccessoryRow
        leading={
          <Text variant="title" color="textSecondary">
            {window ? rank : MISSING_VALUE_TEXT}
          </Text>
        }
        trailing={window && <ScoreBadge score={window.score} size="medium" />}
        paddingHorizontal={16}
        paddingVertical={12}>
        <Text variant="title">{getLocationTitle(location)}</Text>
        {window && <WindowTitle plan={plan} window={window} />}
        <Text variant="footnote" color="textSecondary">
          {plan ? describeDay(plan, date, units) : statusText}
        </Text>
      </AccessoryRow>
    </Touchable>
  );
};
