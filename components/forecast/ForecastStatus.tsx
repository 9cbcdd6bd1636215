import {FC} from 'react';

import {Panel} from 'components/content/Panel';
import {RequestStatus} from 'components/content/RequestStatus';
import {StatusMessage} from 'components/content/StatusMessage';
import {ForecastResult} from 'hooks/useForecast';

interface ForecastStatusProps {
  result: ForecastResult;
}

const StatusContent: FC<ForecastStatusProps> = ({result: {forecasts, isLoading, failure, refresh}}) => {
  if (!isLoading && failure?.kind === 'forecastPending') {
    return (
      <StatusMessage
        icon="timer-sand"
        title="The forecast is being prepared"
        description="This takes a few minutes. It will appear here by itself."
        actionLabel="Check now"
        onAction={refresh}
      />
    );
  }
  // The request succeeded, but every hour is in the past.
  if (!isLoading && failure === undefined && forecasts.length > 0) {
    return (
      <StatusMessage
        icon="clock-alert-outline"
        title="No forecast for today"
        description="Check your phone's date and time. If they are right, the server's forecast is out of date."
        actionLabel="Retry"
        onAction={refresh}
      />
    );
  }
  return <RequestStatus isLoading={isLoading} failure={failure} failureTitle="Forecast unavailable" onRetry={refresh} />;
};

/** Takes the place of a screen's content while `result` has no forecast. */
export const ForecastStatus: FC<ForecastStatusProps> = ({result}) => (
  <Panel padding={0}>
    <StatusContent result={result} />
  </Panel>
);
