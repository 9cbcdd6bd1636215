import {FC} from 'react';

import {ACTIVITY_ICONS} from 'components/activities/activityIcons';
import {ChipRow} from 'components/form/ChipRow';
import {SingleSelectProps} from 'components/form/RadioTarget';
import {ACTIVITY_IDS, ACTIVITY_NAMES, ActivityId} from 'domain/activities/activityId';

const OPTIONS = ACTIVITY_IDS.map(value => ({value, label: ACTIVITY_NAMES[value], icon: ACTIVITY_ICONS[value]}));

export const ActivityChips: FC<Pick<SingleSelectProps<ActivityId>, 'value' | 'onChange'>> = props => (
  <ChipRow label="Activity" options={OPTIONS} {...props} />
);
