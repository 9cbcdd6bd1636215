import {FC, memo, useCallback} from 'react';
import {ErrorBoundary, FallbackProps} from 'react-error-boundary';

import {Banner} from 'components/content/Banner';
import {Panel} from 'components/content/Panel';
import {CARD_DEFINITIONS} from 'components/dashboard/cardDefinitions';
import {CardProps} from 'components/dashboard/CardProps';
import {Card} from 'domain/card';
import {ForecastResult} from 'hooks/useForecast';
import {logger} from 'logging/logger';

interface DashboardCardProps extends CardProps {
  isInHero?: boolean;
}

/** A card that throws is replaced by a message until it is retried or its data changes. */
const DashboardCard = memo(function DashboardCard({card, location, forecast, isInHero = false}: DashboardCardProps) {
  const {title, Component, isHero} = CARD_DEFINITIONS[card.type];

  const handleError = useCallback((error: unknown) => logger.error(`Cannot render the ${card.type} card: ${String(error)}`), [card.type]);
  const renderFallback = useCallback(
    ({resetErrorBoundary}: FallbackProps) => (
      <Banner
        icon="alert-circle-outline"
        title={title}
        description="Couldn't show this card"
        actionLabel="Retry"
        onAction={resetErrorBoundary}
      />
    ),
    [title],
  );

  const content = <Component card={card} location={location} forecast={forecast} />;
  return (
    <ErrorBoundary fallbackRender={renderFallback} resetKeys={[card, forecast]} onError={handleError}>
      {isHero && !isInHero ? <Panel>{content}</Panel> : content}
    </ErrorBoundary>
  );
});

interface CardListProps extends Pick<DashboardCardProps, 'location' | 'isInHero'> {
  cards: Card[];
  forecastResult: ForecastResult;
}

/** Renders nothing without a forecast. */
export const CardList: FC<CardListProps> = ({cards, forecastResult: {forecast, forecasts}, ...cardProps}) =>
  forecast &&
  cards.map(card => (
    <DashboardCard
      key={card.id}
      card={card}
      forecast={forecasts.find(({provider}) => provider === card.options.provider) ?? forecast}
      {...cardProps}
    />
  ));
