import {FC} from 'react';

import {Panel} from 'components/content/Panel';
import {RequestStatus} from 'components/content/RequestStatus';
import {StatusMessage} from 'components/content/StatusMessage';
import {ForecastResult} from 'hooks/useForecast';

interface ForecastStatusProps {
  result: ForecastResult;
}

/** Takes the place of a screen's content while `result` has no forecast. */
export const ForecastStatus: FC<ForecastStatusProps> = ({result: {isLoading, failure, refresh}}) => (
  <Panel padding={0}>
    {failure?.kind === 'forecastPending' && !isLoading ? (
      <StatusMessage
        icon="timer-sand"
        title="The forecast is being prepared"
        description="This takes a few minutes. It will appear here by itself."
        actionLabel="Check now"
        onAction={refresh}
      />
    ) : (
      <RequestStatus isLoading={isLoading} failure={failure} failureTitle="Forecast unavailable" onRetry={refresh} />
    )}
  </Panel>
);
