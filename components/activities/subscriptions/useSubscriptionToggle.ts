import {compact} from 'es-toolkit';
import {useCallback} from 'react';

import {ActivityPlan} from 'domain/activities/plan';
import {findWindowSubscription} from 'domain/activities/subscriptionStatus';
import {describeReminderTime} from 'domain/activities/subscriptionText';
import {ActivityWindow} from 'domain/activities/windows';
import {createWindowSubscription} from 'domain/activities/windowSubscription';
import {useAppDispatch} from 'hooks/useStore';
import {useTimeFormatter} from 'hooks/useTimeFormatter';
import {useWindowSubscriptions} from 'hooks/useWindowSubscriptions';
import {useRequestNotificationPermissionMutation} from 'store/notificationPermissionApi';
import {showToast} from 'store/toastSlice';
import {useAddWindowSubscriptionMutation, useDeleteWindowSubscriptionMutation} from 'store/windowSubscriptionsApi';

interface SubscriptionToggle {
  isSubscribed: boolean;
  toggleSubscription: () => void;
}

export const useSubscriptionToggle = (window: ActivityWindow, plan: ActivityPlan): SubscriptionToggle => {
  const {location, now} = plan.inputs;
  const dispatch = useAppDispatch();
  const timeFormatter = useTimeFormatter(location.timezone);
  const subscriptionId = findWindowSubscription(window, useWindowSubscriptions(), plan)?.id;
  const [addSubscription] = useAddWindowSubscriptionMutation();
  const [deleteSubscription] = useDeleteWindowSubscriptionMutation();
  const [requestPermission] = useRequestNotificationPermissionMutation();

  const subscribeToWindow = useCallback(async () => {
    const subscription = createWindowSubscription(window, location.timezone, now);
    if ((await addSubscription(subscription)).error) {
      return;
    }
    const {data: permission} = await requestPermission('reminders');
    const sentences =
      permission === 'granted'
        ? ["Following. We'll tell you if it's off.", describeReminderTime(subscription.reminderAt, now, timeFormatter)]
        : ['Following, but notifications are off. Changes will show only in the app.'];
    dispatch(showToast(compact(sentences).join(' ')));
  }, [window, location.timezone, now, timeFormatter, addSubscription, requestPermission, dispatch]);

  const toggleSubscription = useCallback(
    () => void (subscriptionId === undefined ? subscribeToWindow() : deleteSubscription(subscriptionId)),
    [subscriptionId, subscribeToWindow, deleteSubscription],
  );

  return {isSubscribed: subscriptionId !== undefined, toggleSubscription};
};
