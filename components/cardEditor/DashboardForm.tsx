import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {FC, useEffect} from 'react';
import {useForm} from 'react-hook-form';

import {AppearanceFields} from 'components/cardEditor/AppearanceFields';
import {CardsField} from 'components/cardEditor/CardsField';
import {UnitsField} from 'components/cardEditor/UnitsField';
import {Button} from 'components/content/Button';
import {ScreenHeader} from 'components/content/ScreenHeader';
import {UnsavedChangesGuard} from 'components/form/UnsavedChangesGuard';
import {dashboardDraftSchema} from 'domain/dashboard';
import {useForecast} from 'hooks/useForecast';
import {RootNavigation} from 'routes';
import {LocationDashboard, useSaveDashboardMutation} from 'store/dashboardsApi';

export const DashboardForm: FC<LocationDashboard> = ({location, dashboard, cards}) => {
  const navigation = useNavigation<RootNavigation>();
  const {providers} = useForecast(location);
  const [saveDashboard, {isLoading, isSuccess}] = useSaveDashboardMutation();
  const {control, formState, handleSubmit} = useForm({
    resolver: zodResolver(dashboardDraftSchema),
    defaultValues: dashboardDraftSchema.parse({...dashboard, cards, newPhotoBase64: null}),
  });
  const handleSave = handleSubmit(draft => saveDashboard({dashboard, draft}));

  // Save opens the dashboard even if the editor was opened from the Location List, so the guard must not go back.
  useEffect(() => {
    if (isSuccess) {
      navigation.popTo('tabs', {screen: 'dashboard'});
    }
  }, [isSuccess, navigation]);

  return (
    <>
      <ScreenHeader
        title="Edit dashboard"
        subtitle={location.name}
        backLabel="Cancel"
        trailing={<Button label="Save" isBusy={isLoading} onPress={handleSave} />}
      />
      <CardsField control={control} providers={providers}>
        <AppearanceFields control={control} dashboard={dashboard} />
        <UnitsField control={control} />
      </CardsField>
      <UnsavedChangesGuard isDirty={formState.isDirty && !isSuccess} isSaved={false} />
    </>
  );
};
