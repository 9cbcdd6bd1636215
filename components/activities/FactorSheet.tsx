import {FC, PropsWithChildren, useCallback} from 'react';

import {ActivityDetailList} from 'components/activities/ActivityDetailList';
import {AgreementLabel} from 'components/activities/AgreementLabel';
import {FactorList} from 'components/activities/FactorList';
import {HourStrip} from 'components/activities/HourStrip';
import {NoWindowSuggestions} from 'components/activities/NoWindowSuggestions';
import {PlanViewProps} from 'components/activities/PlanViewProps';
import {ScoreBadge} from 'components/activities/ScoreBadge';
import {WindowActions} from 'components/activities/subscriptions/WindowActions';
import {WindowTags} from 'components/activities/WindowTags';
import {Button} from 'components/content/Button';
import {Disclaimer} from 'components/content/Disclaimer';
import {Sheet} from 'components/content/Sheet';
import {Tag} from 'components/content/Tag';
import {Column, Row} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {useRangeLineBreak} from 'components/text/useTextLayout';
import {ACTIVITY_NAMES} from 'domain/activities/activityId';
import {listFactors} from 'domain/activities/factors';
import {explainFactors, explainNoWindowCause, Explanation} from 'domain/activities/factorText';
import {findNoWindowCause} from 'domain/activities/noWindowCause';
import {findNextWindow} from 'domain/activities/plan';
import {ResolvedSelection} from 'domain/activities/planSelection';
import {computeProviderAgreement} from 'domain/activities/providerAgreement';
import {listWindowLabels} from 'domain/activities/windowLabels';
import {findBestRange, getHoursRange} from 'domain/activities/windows';
import {formatPlanDay, formatPlanRange} from 'domain/activities/windowText';
import {Instant} from 'domain/time/instant';
import {useTimeFormatter} from 'hooks/useTimeFormatter';
import {useUnits} from 'hooks/useUnits';

const ExplanationBox: FC<PropsWithChildren<Explanation>> = ({title, description, children}) => (
  <Column background="surfaceVariant" radius="control" gap={8} padding={12}>
    <Text variant="label">
      <Text variant="label" weight="black">{`${title}. `}</Text>
      {description}
    </Text>
    {children}
  </Column>
);

interface SelectionViewProps extends PlanViewProps {
  selection: ResolvedSelection;
}

const ScoreExplanation: FC<SelectionViewProps> = ({plan, alternatives, selection}) => {
  const units = useUnits();
  const {formatTimeRange} = useTimeFormatter(plan.inputs.location.timezone);
  const {hours} = selection;
  const factors = listFactors(hours, plan.rules);
  const labels = listWindowLabels({hours, factors}, plan);
  const bestRange = findBestRange({activityId: plan.activity.id, hours}, plan.inputs.now);
  const agreement = selection.kind === 'window' && computeProviderAgreement(selection.window, alternatives);

  return (
    <>
      {(bestRange !== undefined || labels.length > 0) && (
        <Row gap={4} wrap>
          {bestRange && <Tag label={`Best ${formatTimeRange(bestRange)}`} />}
          <WindowTags labels={labels} />
        </Row>
      )}
      <ExplanationBox {...explainFactors(factors, units)}>{agreement && <AgreementLabel agreement={agreement} />}</ExplanationBox>
      {selection.kind === 'window' && selection.window.end > plan.inputs.now && <WindowActions plan={plan} window={selection.window} />}
      <ActivityDetailList plan={plan} hours={hours} />
      <FactorList factors={factors} />
    </>
  );
};

const NoWindowExplanation: FC<SelectionViewProps> = ({selection: {hours, surroundingHours}, ...viewProps}) => {
  const units = useUnits();
  const cause = findNoWindowCause(surroundingHours, viewProps.plan);

  return (
    <>
      <ExplanationBox {...explainNoWindowCause(cause, units)} />
      <NoWindowSuggestions {...viewProps} hours={surroundingHours} cause={cause} />
      {hours.length > 0 && <FactorList factors={listFactors(hours, viewProps.plan.rules)} />}
    </>
  );
};

const NextWindowButton: FC<Pick<PlanViewProps, 'onSelect'> & {start: Instant}> = ({start, onSelect}) => {
  const handlePress = useCallback(() => onSelect({kind: 'window', start}), [onSelect, start]);
  return <Button icon="arrow-right" label="Next window" onPress={handlePress} />;
};

interface FactorSheetProps extends SelectionViewProps {
  onEditLimits: () => void;
  onClose: () => void;
}

/** Explains an hour, a window or a day without a window. */
export const FactorSheet: FC<FactorSheetProps> = ({onEditLimits, onClose, ...viewProps}) => {
  const {plan, selection, onSelect} = viewProps;
  const {hours, surroundingHours, score} = selection;
  const timeFormatter = useTimeFormatter(plan.inputs.location.timezone);
  const isDay = selection.kind === 'dayWithoutWindow';
  const range = getHoursRange(hours);
  const title = useRangeLineBreak(
    isDay ? `${formatPlanDay(selection.date, plan)}: no window` : formatPlanRange(range, plan, timeFormatter),
    'title',
  );
  const nextWindow = findNextWindow(plan, range.start);

  return (
    <Sheet
      overline={ACTIVITY_NAMES[plan.activity.id]}
      title={title}
      trailing={score !== null && <ScoreBadge score={score} size="medium" />}
      onClose={onClose}>
      <HourStrip plan={plan} hours={surroundingHours} selectedRange={isDay ? undefined : range} onSelect={onSelect} />
      {isDay ? <NoWindowExplanation {...viewProps} /> : <ScoreExplanation {...viewProps} />}
      <Row gap={8} wrap>
        <Column style={{flexGrow: 1}}>
          <Button variant="secondary" label="Edit my limits" onPress={onEditLimits} />
        </Column>
        {nextWindow && (
          <Column style={{flexGrow: 1}}>
            <NextWindowButton start={nextWindow.start} onSelect={onSelect} />
          </Column>
        )}
      </Row>
      <Disclaimer />
    </Sheet>
  );
};
