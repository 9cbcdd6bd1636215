import {FC, useCallback} from 'react';

import {useSubscriptionToggle} from 'components/activities/subscriptions/useSubscriptionToggle';
import {Button} from 'components/content/Button';
import {IconButton} from 'components/content/IconButton';
import {Column, Row} from 'components/core/Stack';
import {ActivityPlan} from 'domain/activities/plan';
import {ActivityWindow} from 'domain/activities/windows';
import {createWindowEvent, formatWindowMessage} from 'domain/activities/windowSharing';
import {formatCalendarFile} from 'domain/calendarFile';
import {useServices} from 'hooks/useServices';
import {useAppDispatch} from 'hooks/useStore';
import {useWindowTextContext} from 'hooks/useWindowTextContext';
import {logger} from 'logging/logger';
import {showToast} from 'store/toastSlice';

interface WindowActionsProps {
  plan: ActivityPlan;
  window: ActivityWindow;
}

export const WindowActions: FC<WindowActionsProps> = ({plan, window}) => {
  const {fileTransfer} = useServices();
  const dispatch = useAppDispatch();
  const context = useWindowTextContext(plan.inputs.location);
  const {isSubscribed, toggleSubscription} = useSubscriptionToggle(window, plan);

  const handleShareError = useCallback(
    (error: unknown) => {
      logger.warn(`Cannot share the window: ${String(error)}`);
      dispatch(showToast("Couldn't share this window. Try again."));
    },
    [dispatch],
  );
  const handleShareText = useCallback(
    () => void fileTransfer.shareText(formatWindowMessage(window, plan, context)).catch(handleShareError),
    [fileTransfer, window, plan, context, handleShareError],
  );
  const handleShareCalendarFile = useCallback(() => {
    const bytes = new TextEncoder().encode(formatCalendarFile(createWindowEvent(window, plan, context)));
    void fileTransfer.shareCalendarFile(`clearspell-${window.activityId}-${window.date}.ics`, bytes).catch(handleShareError);
  }, [fileTransfer, window, plan, context, handleShareError]);

  return (
    <Row gap={8}>
      <Column flex={1}>
        <Button
          variant={isSubscribed ? 'secondary' : 'primary'}
          icon={isSubscribed ? 'bell-check' : 'bell-outline'}
          label={isSubscribed ? 'Unfollow' : 'Follow'}
          onPress={toggleSubscription}
        />
      </Column>
      <IconButton icon="share-variant-outline" label="Share as text" background="surfaceVariant" onPress={handleShareText} />
      <IconButton icon="calendar-plus" label="Share as calendar file" background="surfaceVariant" onPress={handleShareCalendarFile} />
    </Row>
  );
};
