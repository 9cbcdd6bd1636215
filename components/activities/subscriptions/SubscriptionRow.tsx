import {compact} from 'es-toolkit';
import {FC, useCallback} from 'react';

import {ScoreBadge} from 'components/activities/ScoreBadge';
import {BellButton} from 'components/activities/subscriptions/BellButton';
import {AccessoryRow} from 'components/content/AccessoryRow';
import {Tag} from 'components/content/Tag';
import {Row} from 'components/core/Stack';
import {Touchable} from 'components/core/Touchable';
import {Text} from 'components/text/Text';
import {TimeRangeText} from 'components/text/TimeRangeText';
import {ACTIVITY_NAMES} from 'domain/activities/activityId';
import {getProblemLabel} from 'domain/activities/factorText';
import {PlanSelection} from 'domain/activities/planSelection';
import {getSuggestedWindow, SubscriptionStatus} from 'domain/activities/subscriptionStatus';
import {describeReminderTime, describeSubscriptionStatus} from 'domain/activities/subscriptionText';
import {WindowSubscription} from 'domain/activities/windowSubscription';
import {formatDatedRange} from 'domain/activities/windowText';
import {getLocationTitle, Location} from 'domain/location';
import {useNow} from 'hooks/useNow';
import {useWindowTextContext} from 'hooks/useWindowTextContext';
import {useDeleteWindowSubscriptionMutation} from 'store/windowSubscriptionsApi';

interface SubscriptionRowProps {
  subscription: WindowSubscription;
  location: Location;
  /** Undefined while the forecast loads. */
  status: SubscriptionStatus | undefined;
  onSelect: (selection: PlanSelection) => unknown;
}

export const SubscriptionRow: FC<SubscriptionRowProps> = ({subscription, location, status, onSelect}) => {
  const context = useWindowTextContext(location);
  const reminderText = describeReminderTime(subscription.reminderAt, useNow(), context.timeFormatter);
  const [deleteSubscription] = useDeleteWindowSubscriptionMutation();
  const window = status?.kind === 'valid' ? status.window : undefined;
  const activityName = ACTIVITY_NAMES[subscription.activityId];
  const rangeText = formatDatedRange(window ?? subscription, context);
  const {start} = (status && getSuggestedWindow(status)) ?? subscription;

  const handlePress = useCallback(() => onSelect({kind: 'window', start}), [onSelect, start]);
  const handleUnsubscribe = useCallback(() => void deleteSubscription(subscription.id), [deleteSubscription, subscription.id]);

  return (
    <Row align="flex-start" paddingVertical={8} style={{marginRight: -10}}>
      <Touchable onPress={handlePress} style={{flex: 1, gap: 4}}>
        <AccessoryRow leading={window && <ScoreBadge score={window.score} />} gap={8}>
          <Text variant="footnote" color="textSecondary">{`${activityName} · ${getLocationTitle(location)}`}</Text>
          <Row wrap style={{columnGap: 6, rowGap: 2}}>
            <TimeRangeText>{rangeText}</TimeRangeText>
            {status?.kind === 'invalidated' && <Tag label={getProblemLabel(status.cause)} tone="warning" />}
          </Row>
        </AccessoryRow>
        {status && (
          <Text variant="footnote" color="textSecondary">
            {compact([describeSubscriptionStatus(status, context), status.kind !== 'invalidated' && reminderText]).join(' ')}
          </Text>
        )}
      </Touchable>
      <BellButton windowName={`${activityName}, ${rangeText}`} isSubscribed onPress={handleUnsubscribe} />
    </Row>
  );
};
