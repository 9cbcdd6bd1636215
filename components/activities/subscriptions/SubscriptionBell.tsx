import {FC} from 'react';

import {BellButton} from 'components/activities/subscriptions/BellButton';
import {useSubscriptionToggle} from 'components/activities/subscriptions/useSubscriptionToggle';
import {ActivityPlan} from 'domain/activities/plan';
import {ActivityWindow} from 'domain/activities/windows';
import {formatPlanRange} from 'domain/activities/windowText';
import {useTimeFormatter} from 'hooks/useTimeFormatter';

interface SubscriptionBellProps {
  plan: ActivityPlan;
  window: ActivityWindow;
}

export const SubscriptionBell: FC<SubscriptionBellProps> = ({plan, window}) => {
  const {isSubscribed, toggleSubscription} = useSubscriptionToggle(window, plan);
  const timeFormatter = useTimeFormatter(plan.inputs.location.timezone);
  return <BellButton windowName={formatPlanRange(window, plan, timeFormatter)} isSubscribed={isSubscribed} onPress={toggleSubscription} />;
};
