import {compact} from 'es-toolkit';
import {FC} from 'react';

import {ListGroup} from 'components/content/ListGroup';
import {ListRow} from 'components/content/ListRow';
import {Forecast} from 'domain/forecast';
import {Provider} from 'domain/provider';
import {useNow} from 'hooks/useNow';
import {useTimeFormatter} from 'hooks/useTimeFormatter';

interface ForecastSourcesProps {
  forecasts: Forecast[];
  providers: Provider[];
  timezone: string;
}

/** Each forecast's provider, model run and the attribution that its licence requires. */
export const ForecastSources: FC<ForecastSourcesProps> = ({forecasts, providers, timezone}) => {
  const {formatRelativeTime} = useTimeFormatter(timezone);
  const now = useNow();

  return (
    <ListGroup title={forecasts.length === 1 ? 'Source' : 'Sources'}>
      {forecasts.map(forecast => {
        const provider = providers.find(({id}) => id === forecast.provider);
        const lines = [`Model run: ${formatRelativeTime(forecast.modelRunAt, now)}`, provider?.attribution];
        return <ListRow key={forecast.provider} title={provider?.name ?? forecast.provider} description={compact(lines).join('\n')} />;
      })}
    </ListGroup>
  );
};
