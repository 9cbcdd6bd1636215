import {Card} from 'domain/card';
import {Forecast} from 'domain/forecast';
import {Location} from 'domain/location';

/** The props of a card that is shown without a forecast too. */
export interface BaseCardProps {
  card: Card;
  location: Location;
}

export interface CardProps extends BaseCardProps {
  /** From the card's `provider` option if that provider is available, otherwise the location's primary forecast. */
  forecast: Forecast;
}
