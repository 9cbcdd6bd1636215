import {FC, useCallback} from 'react';

import {PlanViewProps} from 'components/activities/PlanViewProps';
import {ScoreBadge} from 'components/activities/ScoreBadge';
import {SelectionTarget} from 'components/activities/SelectionTarget';
import {AccessoryRow} from 'components/content/AccessoryRow';
import {Button} from 'components/content/Button';
import {Column} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {TimeRangeText} from 'components/text/TimeRangeText';
import {formatFactor} from 'domain/activities/factorText';
import {ScoredHour} from 'domain/activities/hourScore';
import {listFallbackWindows, NoWindowCause} from 'domain/activities/noWindowCause';
import {formatPlanRange} from 'domain/activities/windowText';
import {Provider} from 'domain/provider';
import {useTimeFormatter} from 'hooks/useTimeFormatter';
import {useUnits} from 'hooks/useUnits';
import {useUpdateSettingsMutation} from 'store/settingsApi';

const PreferProviderButton: FC<{provider: Provider}> = ({provider}) => {
  const [updateSettings] = useUpdateSettingsMutation();
  const handlePress = useCallback(() => updateSettings({preferredProviderId: provider.id}), [updateSettings, provider.id]);
  return <Button variant="secondary" icon="swap-horizontal" label={`Use ${provider.name} instead`} onPress={handlePress} />;
};

interface NoWindowSuggestionsProps extends PlanViewProps {
  /** A day or the week. */
  hours: ScoredHour[];
  cause: NoWindowCause;
}

/** Offers a provider that has the missing variable, or else the fallback windows. */
export const NoWindowSuggestions: FC<NoWindowSuggestionsProps> = ({plan, alternatives, hours, cause, onSelect}) => {
  const units = useUnits();
  const timeFormatter = useTimeFormatter(plan.inputs.location.timezone);

  const alternative =
    cause.kind === 'missingVariable' && alternatives.find(candidate => candidate.hours.some(hour => hour[cause.variable] !== null));
  if (alternative) {
    return <PreferProviderButton provider={alternative.provider} />;
  }
  const fallbackWindows = listFallbackWindows(hours, plan);
  if (fallbackWindows.length === 0) {
    return null;
  }
  return (
    <Column>
      <Text role="heading" variant="footnote" weight="bold" color="textSecondary">
        Closest to a window
      </Text>
      {fallbackWindows.map(({score, limitingFactor, ...range}) => (
        <SelectionTarget key={range.start} kind="hour" start={range.start} onSelect={onSelect}>
          <AccessoryRow leading={<ScoreBadge score={score} />} paddingVertical={4}>
            <TimeRangeText>{formatPlanRange(range, plan, timeFormatter)}</TimeRangeText>
            {limitingFactor && (
              <Text variant="footnote" color="textSecondary">
                {formatFactor(limitingFactor, units)}
              </Text>
            )}
          </AccessoryRow>
        </SelectionTarget>
      ))}
    </Column>
  );
};
