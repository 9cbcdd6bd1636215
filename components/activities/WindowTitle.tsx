import {FC} from 'react';

import {WindowTags} from 'components/activities/WindowTags';
import {Row} from 'components/core/Stack';
import {TimeRangeText} from 'components/text/TimeRangeText';
import {ActivityPlan} from 'domain/activities/plan';
import {listWindowLabels} from 'domain/activities/windowLabels';
import {ActivityWindow} from 'domain/activities/windows';
import {formatPlanRange} from 'domain/activities/windowText';
import {useTimeFormatter} from 'hooks/useTimeFormatter';

interface WindowTitleProps {
  plan: ActivityPlan;
  window: ActivityWindow;
}

/** A window's day and time, followed by its tags. */
export const WindowTitle: FC<WindowTitleProps> = ({plan, window}) => {
  const timeFormatter = useTimeFormatter(plan.inputs.location.timezone);
  return (
    <Row wrap style={{columnGap: 6, rowGap: 2}}>
      <TimeRangeText>{formatPlanRange(window, plan, timeFormatter)}</TimeRangeText>
      <WindowTags labels={listWindowLabels(window, plan)} />
    </Row>
  );
};
