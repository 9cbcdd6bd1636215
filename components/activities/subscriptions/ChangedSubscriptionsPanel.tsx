import {FC} from 'react';

import {PlanViewProps} from 'components/activities/PlanViewProps';
import {SubscriptionRow} from 'components/activities/subscriptions/SubscriptionRow';
import {Panel, PanelHeader} from 'components/content/Panel';
import {listPlanSubscriptions} from 'domain/activities/subscriptionStatus';
import {useWindowSubscriptions} from 'hooks/useWindowSubscriptions';

/** The plan's subscriptions that no longer have a window, and so no row in the window list. */
export const ChangedSubscriptionsPanel: FC<Pick<PlanViewProps, 'plan' | 'onSelect'>> = ({plan, onSelect}) => {
  const entries = listPlanSubscriptions(useWindowSubscriptions(), plan).filter(({status}) => status.kind !== 'valid');

  if (entries.length === 0) {
    return null;
  }
  return (
    <Panel gap={4} style={{paddingBottom: 8}}>
      <PanelHeader title="Changed since you followed" />
      {entries.map(entry => (
        <SubscriptionRow key={entry.subscription.id} {...entry} location={plan.inputs.location} onSelect={onSelect} />
      ))}
    </Panel>
  );
};
