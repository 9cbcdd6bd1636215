import {difference} from 'es-toolkit';
import {FC, Fragment} from 'react';
import {Divider} from 'react-native-paper';

import {AgreementLabel} from 'components/activities/AgreementLabel';
import {FactorStatusLabel} from 'components/activities/FactorStatusLabel';
import {PlanViewProps} from 'components/activities/PlanViewProps';
import {ScoreBadge} from 'components/activities/ScoreBadge';
import {SelectionTarget} from 'components/activities/SelectionTarget';
import {SubscriptionBell} from 'components/activities/subscriptions/SubscriptionBell';
import {WindowTitle} from 'components/activities/WindowTitle';
import {AccessoryRow} from 'components/content/AccessoryRow';
import {Panel, PanelHeader} from 'components/content/Panel';
import {Column, Row} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {summarizeNoWindowCause} from 'domain/activities/factorText';
import {findNoWindowCause} from 'domain/activities/noWindowCause';
import {listRemainingWindows, PlanDay} from 'domain/activities/plan';
import {computeProviderAgreement} from 'domain/activities/providerAgreement';
import {ActivityWindow, findBestRange} from 'domain/activities/windows';
import {formatPlanDay, formatWindowCount} from 'domain/activities/windowText';
import {useTimeFormatter} from 'hooks/useTimeFormatter';
import {useUnits} from 'hooks/useUnits';

export const WindowRow: FC<PlanViewProps & {window: ActivityWindow}> = ({plan, window, alternatives, onSelect}) => {
  const {formatTimeRange} = useTimeFormatter(plan.inputs.location.timezone);
  const bestRange = findBestRange(window, plan.inputs.now);
  const agreement = computeProviderAgreement(window, alternatives);

  return (
    <Row style={{marginRight: -10}}>
      <Column flex={1}>
        <SelectionTarget kind="window" start={window.start} onSelect={onSelect}>
          <AccessoryRow leading={<ScoreBadge score={window.score} />} gap={8} paddingVertical={8}>
            <WindowTitle plan={plan} window={window} />
            {bestRange && <Text variant="footnote" color="textSecondary">{`Best ${formatTimeRange(bestRange)}`}</Text>}
            {agreement && <AgreementLabel agreement={agreement} />}
          </AccessoryRow>
        </SelectionTarget>
      </Column>
      {window.end > plan.inputs.now && <SubscriptionBell plan={plan} window={window} />}
    </Row>
  );
};

const NoWindowRow: FC<PlanViewProps & {day: PlanDay}> = ({plan, day, onSelect}) => {
  const units = useUnits();
  const cause = findNoWindowCause(day.hours, plan);

  return (
    <SelectionTarget kind="day" start={day.start} onSelect={onSelect}>
      <AccessoryRow leading={<ScoreBadge score={null} />} gap={8} paddingVertical={8}>
        <Text color="textSecondary">{`${formatPlanDay(day.date, plan)}: no window`}</Text>
        <Row wrap style={{columnGap: 8}}>
          <Text variant="footnote" color="textSecondary">
            {summarizeNoWindowCause(cause, units)}
          </Text>
          {cause.kind === 'limitingFactor' && <FactorStatusLabel status={cause.factor.status} />}
        </Row>
      </AccessoryRow>
    </SelectionTarget>
  );
};

/** The week day by day: each day's windows, best first, or the reason that it has none. */
export const WindowListPanel: FC<PlanViewProps> = props => {
  const {days, windows} = props.plan;
  const continuingWindows = difference(
    windows,
    days.flatMap(day => day.windows),
  );
  const entries = [
    ...continuingWindows,
    ...days.flatMap((day): (ActivityWindow | PlanDay)[] => (day.windows.length > 0 ? day.windows : [day])),
  ];

  return (
    <Panel gap={4} style={{paddingBottom: 8}}>
      <PanelHeader title={formatWindowCount(listRemainingWindows(props.plan).length)} detail="Each day's best first" />
      <Column>
        {entries.map((entry, index) => (
          <Fragment key={entry.start}>
            {index > 0 && <Divider />}
            {'score' in entry ? <WindowRow {...props} window={entry} /> : <NoWindowRow {...props} day={entry} />}
          </Fragment>
        ))}
      </Column>
    </Panel>
  );
};
