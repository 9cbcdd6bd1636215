import {FC, useCallback} from 'react';
import {ErrorBoundary, FallbackProps} from 'react-error-boundary';

import {Banner} from 'components/content/Banner';
import {Panel} from 'components/content/Panel';
import {CARD_DEFINITIONS} from 'components/dashboard/cardDefinitions';
import {CardProps} from 'components/dashboard/CardProps';
import {logger} from 'logging/logger';

/** Renders a card of any type. A card that throws is replaced by a message until it is retried or its data changes. */
export const DashboardCard: FC<CardProps> = ({card, location, forecast}) => {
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
      {isHero ? <Panel>{content}</Panel> : content}
    </ErrorBoundary>
  );
};
