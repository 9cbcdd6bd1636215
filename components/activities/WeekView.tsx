import {FC, memo} from 'react';

import {BestWindowBanner} from 'components/activities/BestWindowBanner';
import {FactorRow} from 'components/activities/FactorRow';
import {NoWindowSuggestions} from 'components/activities/NoWindowSuggestions';
import {PlanViewProps} from 'components/activities/PlanViewProps';
import {ChangedSubscriptionsPanel} from 'components/activities/subscriptions/ChangedSubscriptionsPanel';
import {NotificationsOffBanner} from 'components/activities/subscriptions/NotificationsOffBanner';
import {WeekGridPanel} from 'components/activities/WeekGridPanel';
import {WindowListPanel} from 'components/activities/WindowListPanel';
import {Button} from 'components/content/Button';
import {Panel} from 'components/content/Panel';
import {Text} from 'components/text/Text';
import {ACTIVITY_MODIFIERS} from 'domain/activities/activityId';
import {explainNoWindowCause} from 'domain/activities/factorText';
import {findNoWindowCause, NoWindowCause} from 'domain/activities/noWindowCause';
import {findBestWindow, listPlanHours} from 'domain/activities/plan';
import {useUnits} from 'hooks/useUnits';

interface WeekViewProps extends PlanViewProps {
  onEditLimits: () => void;
}

const NoWindowPanel: FC<WeekViewProps & {cause: NoWindowCause}> = ({cause, onEditLimits, ...viewProps}) => {
  const {plan} = viewProps;
  const {title, description} = explainNoWindowCause(cause, useUnits());
  const lacksData = cause.kind === 'missingVariable' || cause.kind === 'noForecast';

  return (
    <Panel gap={4} style={!lacksData && {paddingBottom: 4}}>
      <Text role="heading" variant="title">
        {lacksData ? title : `No ${ACTIVITY_MODIFIERS[plan.activity.id]} window this week`}
      </Text>
      <Text variant="label" color="textSecondary">
        {description}
      </Text>
      {cause.kind === 'limitingFactor' && <FactorRow factor={cause.factor} valueRange={cause.valueRange} />}
      <NoWindowSuggestions {...viewProps} hours={listPlanHours(plan)} cause={cause} />
      {!lacksData && <Button variant="text" label="Edit my limits" onPress={onEditLimits} />}
    </Panel>
  );
};

// Memoized, so that opening the factor sheet does not render the week's 168 cells again.
export const WeekView = memo<WeekViewProps>(function WeekView({onEditLimits, ...viewProps}) {
  const {plan, onSelect} = viewProps;
  const bestWindow = findBestWindow(plan);
  const cause = bestWindow ? undefined : findNoWindowCause(listPlanHours(plan), plan);

  return (
    <>
      <ChangedSubscriptionsPanel plan={plan} onSelect={onSelect} />
      {bestWindow && <BestWindowBanner {...viewProps} window={bestWindow} />}
      {cause && <NoWindowPanel {...viewProps} cause={cause} onEditLimits={onEditLimits} />}
      <WeekGridPanel plan={plan} limitingRule={cause?.kind === 'limitingFactor' ? cause.factor.rule : undefined} onSelect={onSelect} />
      <NotificationsOffBanner />
      {plan.windows.length > 0 && <WindowListPanel {...viewProps} />}
    </>
  );
});
