import {useMemo} from 'react';

import {AlternativeForecast, listAlternativeForecasts} from 'domain/activities/providerAgreement';
import {ScoringInputs} from 'domain/activities/scoringInputs';
import {useForecast} from 'hooks/useForecast';

export const useAlternativeForecasts = (inputs: ScoringInputs): AlternativeForecast[] => {
  const {forecasts, providers} = useForecast(inputs.location);
  return useMemo(() => listAlternativeForecasts(inputs, forecasts, providers), [inputs, forecasts, providers]);
};
