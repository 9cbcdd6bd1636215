import {Card} from 'domain/card';
import {Forecast} from 'domain/forecast';
import {Location} from 'domain/location';

export interface CardProps {
  card: Card;
  location: Location;
  /** From the card's `provider` option if that provider is available, otherwise the location's primary forecast. */
  forecast: Forecast;
}
