import {Option} from 'components/form/RadioTarget';
import {DETAIL_VARIABLES, DetailVariable} from 'domain/detailVariable';

const CHIPS: Record<DetailVariable, Omit<Option<DetailVariable>, 'value'>> = {
  temperature: {label: 'Temp', icon: 'thermometer'},
  rain: {label: 'Rain', icon: 'water-outline'},
  wind: {label: 'Wind', icon: 'weather-windy'},
  uv: {label: 'UV', icon: 'white-balance-sunny'},
  pressure: {label: 'Pressure', icon: 'gauge'},
  cloud: {label: 'Cloud', icon: 'cloud-outline'},
};

export const DETAIL_OPTIONS: Option<DetailVariable>[] = DETAIL_VARIABLES.map(value => ({value, ...CHIPS[value]}));
