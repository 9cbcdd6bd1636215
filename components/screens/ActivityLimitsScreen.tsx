import {zodResolver} from '@hookform/resolvers/zod';
import {isEqual} from 'es-toolkit';
import {FC, useCallback, useMemo} from 'react';
import {useForm, useWatch} from 'react-hook-form';

import {AvailabilityFields, RuleFields} from 'components/activities/limits/LimitsFields';
import {WeekPreview} from 'components/activities/limits/WeekPreview';
import {Button} from 'components/content/Button';
import {Disclaimer} from 'components/content/Disclaimer';
import {Screen, ScreenScrollView} from 'components/content/Screen';
import {ScreenHeader} from 'components/content/ScreenHeader';
import {Column} from 'components/core/Stack';
import {UnsavedChangesGuard} from 'components/form/UnsavedChangesGuard';
import {Text} from 'components/text/Text';
import {useIsLargeTextLayout} from 'components/text/useTextLayout';
import {activitySchema, createDefaultActivity} from 'domain/activities/activity';
import {ACTIVITY_MODIFIERS} from 'domain/activities/activityId';
import {useActivity} from 'hooks/useActivities';
import {useActivityPlan} from 'hooks/useActivityPlan';
import {useForecast} from 'hooks/useForecast';
import {useSelectedLocation} from 'hooks/useSelectedDashboard';
import {RootScreenProps} from 'routes';
import {useSaveActivityMutation} from 'store/activitiesApi';

export const ActivityLimitsScreen: FC<RootScreenProps<'activityLimits'>> = ({route}) => {
  const activity = useActivity(route.params.activityId);
  const location = useSelectedLocation();
  const [saveActivity, {isLoading: isSaving, isSuccess: isSaved}] = useSaveActivityMutation();
  const {control, handleSubmit, reset, formState} = useForm({
    resolver: zodResolver(activitySchema),
    defaultValues: activity,
    mode: 'onChange',
  });
  const errorMessage = formState.errors.minWindowHours?.message;

  const [rules, availability, minWindowHours] = useWatch({control, name: ['rules', 'availability', 'minWindowHours']});
  const draft = useMemo(() => ({...activity, rules, availability, minWindowHours}), [activity, rules, availability, minWindowHours]);
  const plan = useActivityPlan(draft, location, useForecast(location).forecast);

  const defaults = useMemo(() => ({...createDefaultActivity(activity.id), isEnabled: activity.isEnabled}), [activity]);
  const handleReset = useCallback(() => reset(defaults), [reset, defaults]);
  const handleSave = useCallback(() => handleSubmit(values => saveActivity(values))(), [handleSubmit, saveActivity]);

  // With large text, the header and a pinned preview would leave no room for the form.
  const isPreviewPinned = !useIsLargeTextLayout();
  const preview = plan && <WeekPreview plan={plan} />;

  return (
    <Screen>
      <ScreenHeader
        title={`My ${ACTIVITY_MODIFIERS[activity.id]} limits`}
        subtitle="All locations"
        backLabel="Cancel"
        trailing={<Button label="Save" isBusy={isSaving} isDisabled={errorMessage !== undefined} onPress={handleSave} />}
      />
      {isPreviewPinned && preview && (
        <Column paddingHorizontal={16} style={{paddingBottom: 8}}>
          {preview}
        </Column>
      )}
      <ScreenScrollView>
        {!isPreviewPinned && preview}
        <RuleFields control={control} draft={draft} />
        <AvailabilityFields control={control} draft={draft} />
        {errorMessage !== undefined && (
          <Text role="alert" variant="label" color="statusFail" style={{marginHorizontal: 4}}>
            {errorMessage}
          </Text>
        )}
        <Button variant="text" icon="restore" label="Reset to defaults" isDisabled={isEqual(draft, defaults)} onPress={handleReset} />
        <Disclaimer />
      </ScreenScrollView>
      <UnsavedChangesGuard isDirty={!isEqual(draft, activity)} isSaved={isSaved} />
    </Screen>
  );
};
