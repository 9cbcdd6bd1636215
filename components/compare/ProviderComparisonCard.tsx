import {useNavigation} from '@react-navigation/native';
import {FC, useCallback, useMemo} from 'react';

import {ComparisonChart} from 'components/compare/ComparisonChart';
import {Panel, PanelHeader} from 'components/content/Panel';
import {CardProps} from 'components/dashboard/CardProps';
import {COMPARED_VARIABLES, listComparedForecasts} from 'domain/details/providerComparison';
import {useForecast} from 'hooks/useForecast';
import {RootNavigation} from 'routes';

export const ProviderComparisonCard: FC<CardProps> = ({location}) => {
  const [variable] = COMPARED_VARIABLES;
  const {providers, forecasts} = useForecast(location);
  const comparedForecasts = useMemo(() => listComparedForecasts(providers, forecasts), [providers, forecasts]);
  const navigation = useNavigation<RootNavigation>();
  const handlePress = useCallback(() => navigation.navigate('providerCompare'), [navigation]);

  return (
    <Panel>
      <PanelHeader title="Compare forecasts" detail={variable.title} onPress={handlePress} />
      <ComparisonChart forecasts={comparedForecasts} variable={variable} location={location} isCompact onPress={handlePress} />
    </Panel>
  );
};
