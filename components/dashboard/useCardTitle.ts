import {CardProps} from 'components/dashboard/CardProps';
import {useForecast} from 'hooks/useForecast';

/** A card with a `provider` option names the provider that it shows, which differs from the option if that one is unavailable. */
export const useCardTitle = (title: string, {card, location, forecast}: CardProps): string => {
  const provider = useForecast(location).providers.find(({id}) => id === forecast.provider);
  return card.options.provider !== undefined && provider ? `${title} · ${provider.name}` : title;
};
