import {FC, memo, useCallback} from 'react';
import {ErrorBoundary, FallbackProps} from 'react-error-boundary';

import {Banner} from 'components/content/Banner';
import {Panel} from 'components/content/Panel';
import {CARD_DEFINITIONS} from 'components/dashboard/cardDefinitions';
import {BaseCardProps} from 'components/dashboard/CardProps';
import {Card} from 'domain/card';
import {Forecast} from 'domain/forecast';
import {ForecastResult} from 'hooks/useForecast';
import {useAppDispatch} from 'hooks/useStore';
import {logger} from 'logging/logger';
import {reportCardRenderFailure} from 'store/appEvents';

interface DashboardCardProps extends BaseCardProps {
  forecast: Forecast | undefined;
  isInHero?: boolean;
}

/** A card that throws is replaced by a message until it is retried or its data changes. */
const DashboardCard = memo(function DashboardCard({card, location, forecast, isInHero = false}: DashboardCardProps) {
  const {title, Component, needsForecast, isHero} = CARD_DEFINITIONS[card.type];
  const dispatch = useAppDispatch();

  const handleError = useCallback(
    (error: unknown) => {
      logger.error(`Cannot render the ${card.type} card: ${String(error)}`);
      dispatch(reportCardRenderFailure());
    },
    [card.type, dispatch],
  );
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

  const content =
    needsForecast === false ? (
      <Component card={card} location={location} />
    ) : (
      forecast && <Component card={card} location={location} forecast={forecast} />
    );
  return (
    <ErrorBoundary fallbackRender={renderFallback} resetKeys={[card, forecast]} onError={handleError}>
      {content && isHero && !isInHero ? <Panel>{content}</Panel> : content}
    </ErrorBoundary>
  );
});

interface CardListProps extends Pick<DashboardCardProps, 'location' | 'isInHero'> {
  cards: Card[];
  forecastResult: ForecastResult;
}

/** Without a forecast, renders only the cards that need none. */
export const CardList: FC<CardListProps> = ({cards, forecastResult: {forecast, forecasts}, ...cardProps}) =>
  cards.map(card => (
    <DashboardCard
      key={card.id}
      card={card}
      forecast={forecasts.find(({provider}) => provider === card.options.provider) ?? forecast}
      {...cardProps}
    />
  ));
