import {Forecast} from 'domain/forecast';
import {Position} from 'domain/position';
import {Provider} from 'domain/provider';

interface ForecastRequest extends Position {
  provider: string;
  elevation: number | null;
}

export interface ForecastSource {
  listProviders: () => Promise<Provider[]>;
  getForecast: (request: ForecastRequest) => Promise<Forecast>;
}
