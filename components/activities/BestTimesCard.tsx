import {useNavigation} from '@react-navigation/native';
import {sortBy} from 'es-toolkit';
import {FC, Fragment, useCallback} from 'react';
import {Divider} from 'react-native-paper';

import {ACTIVITY_ICONS} from 'components/activities/activityIcons';
import {HourStrip} from 'components/activities/HourStrip';
import {ScoreBadge} from 'components/activities/ScoreBadge';
import {WindowRow} from 'components/activities/WindowListPanel';
import {WindowTitle} from 'components/activities/WindowTitle';
import {AccessoryRow} from 'components/content/AccessoryRow';
import {Panel, PanelHeader} from 'components/content/Panel';
import {Icon} from 'components/core/Icon';
import {Column} from 'components/core/Stack';
import {Touchable} from 'components/core/Touchable';
import {CardProps} from 'components/dashboard/CardProps';
import {Text} from 'components/text/Text';
import {useScaledWindowWidth} from 'components/text/useTextLayout';
import {ACTIVITY_NAMES, ActivityId} from 'domain/activities/activityId';
import {ActivityPlan, findNextWindow, listPlanHours, listRemainingWindows} from 'domain/activities/plan';
import {PlanSelection} from 'domain/activities/planSelection';
import {findBestRange} from 'domain/activities/windows';
import {describeMissingWindow} from 'domain/activities/windowText';
import {useActivity, useEnabledActivities} from 'hooks/useActivities';
import {useActivityPlan, useActivityPlans} from 'hooks/useActivityPlan';
import {useAlternativeForecasts} from 'hooks/useAlternativeForecasts';
import {useTimeFormatter} from 'hooks/useTimeFormatter';
import {RootNavigation} from 'routes';

const STRIP_HOUR_COUNT = 24;
const MAX_LISTED_WINDOW_COUNT = 3;
/** In a narrower window, the circle behind an icon would make "Tomorrow 07:00–10:00" wrap. */
const MIN_ICON_BACKGROUND_WINDOW_WIDTH = 345;

const useOpenActivity = (activityId: ActivityId): {openWeek: () => void; openSelection: (selection: PlanSelection) => void} => {
  const navigation = useNavigation<RootNavigation>();
  const openSelection = useCallback(
    (selection?: PlanSelection) => navigation.navigate('tabs', {screen: 'activities', params: {activityId, selection}}),
    [navigation, activityId],
  );
  return {openWeek: useCallback(() => openSelection(), [openSelection]), openSelection};
};

interface NextWindowRowProps {
  activityId: ActivityId;
  /** Undefined in the first render. */
  plan: ActivityPlan | undefined;
  timezone: string;
  isNarrow: boolean;
}

const NextWindowRow: FC<NextWindowRowProps> = ({activityId, plan, timezone, isNarrow}) => {
  const {formatTimeRange} = useTimeFormatter(timezone);
  const {openWeek} = useOpenActivity(activityId);
  const window = plan && findNextWindow(plan);
  const bestRange = window && findBestRange(window, plan.inputs.now);
  const icon = <Icon name={ACTIVITY_ICONS[activityId]} size={20} />;

  return (
    <Touchable onPress={openWeek}>
      <AccessoryRow
        leading={
          isNarrow ? (
            icon
          ) : (
            <Column background="surfaceVariant" radius="pill" padding={8}>
              {icon}
            </Column>
          )
        }
        trailing={window && <ScoreBadge score={window.score} />}
        gap={isNarrow ? 8 : 12}
        paddingVertical={4}
        style={{minHeight: 52}}>
        <Text variant="footnote" color="textSecondary">
          {ACTIVITY_NAMES[activityId] + (bestRange ? ` · best ${formatTimeRange(bestRange)}` : '')}
        </Text>
        {window ? <WindowTitle plan={plan} window={window} /> : plan && <Text color="textSecondary">{describeMissingWindow([plan])}</Text>}
      </AccessoryRow>
    </Touchable>
  );
};

const AllActivitiesCard: FC<CardProps> = ({location, forecast}) => {
  const navigation = useNavigation<RootNavigation>();
  const activities = useEnabledActivities();
  const plans = useActivityPlans(activities, location, forecast);
  const isNarrow = useScaledWindowWidth() < MIN_ICON_BACKGROUND_WINDOW_WIDTH;
  const handleChoose = useCallback(() => navigation.navigate('activityPicker'), [navigation]);

  return (
    <Panel gap={4} style={{paddingBottom: 8}}>
      <PanelHeader title="Best times" detail="My activities" onPress={handleChoose} />
      <Column>
        {activities.map(({id}, index) => (
          <Fragment key={id}>
            {index > 0 && <Divider style={{marginLeft: isNarrow ? 0 : 48}} />}
            <NextWindowRow activityId={id} plan={plans?.[index]} timezone={location.timezone} isNarrow={isNarrow} />
          </Fragment>
        ))}
      </Column>
    </Panel>
  );
};

const UpcomingWindows: FC<{plan: ActivityPlan; onSelect: (selection: PlanSelection) => void}> = ({plan, onSelect}) => {
  const alternatives = useAlternativeForecasts(plan.inputs);
  const hours = listPlanHours(plan)
    .filter(({end}) => end > plan.inputs.now)
    .slice(0, STRIP_HOUR_COUNT);
  const windows = sortBy(listRemainingWindows(plan), ['start']).slice(0, MAX_LISTED_WINDOW_COUNT);

  return (
    <Column gap={2}>
      <HourStrip plan={plan} hours={hours} onSelect={onSelect} />
      {windows.map(window => (
        <WindowRow key={window.start} plan={plan} window={window} alternatives={alternatives} onSelect={onSelect} />
      ))}
      {windows.length === 0 && <Text color="textSecondary">{describeMissingWindow([plan])}</Text>}
    </Column>
  );
};

const SingleActivityCard: FC<CardProps & {activityId: ActivityId}> = ({activityId, location, forecast}) => {
  const plan = useActivityPlan(useActivity(activityId), location, forecast);
  const {openWeek, openSelection} = useOpenActivity(activityId);

  return (
    <Panel>
      <PanelHeader title={`Best times · ${ACTIVITY_NAMES[activityId]}`} detail="Week" onPress={openWeek} />
      {plan && <UpcomingWindows plan={plan} onSelect={openSelection} />}
    </Panel>
  );
};

/** One activity's strip and windows, or without an `activityId` option the next window of each chosen activity. */
export const BestTimesCard: FC<CardProps> = props => {
  const {activityId} = props.card.options;
  return activityId === undefined ? <AllActivitiesCard {...props} /> : <SingleActivityCard {...props} activityId={activityId} />;
};
