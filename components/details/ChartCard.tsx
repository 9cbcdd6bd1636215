import {FC} from 'react';

import {Panel, PanelHeader} from 'components/content/Panel';
import {CardProps} from 'components/dashboard/CardProps';
import {useCardTitle} from 'components/dashboard/useCardTitle';
import {DetailChart} from 'components/details/DetailChart';
import {DETAIL_DEFINITIONS} from 'domain/details/detailDefinitions';
import {DETAIL_HOUR_COUNT} from 'domain/details/detailSeries';
import {useOpenDetail} from 'hooks/useOpenDetail';

export const ChartCard: FC<CardProps> = ({card, location, forecast}) => {
  const {variable = 'temperature', provider} = card.options;
  const title = useCardTitle(DETAIL_DEFINITIONS[variable].title, {card, location, forecast});
  const handlePress = useOpenDetail(variable, provider);

  return (
    <Panel>
      <PanelHeader title={title} detail={`${DETAIL_HOUR_COUNT} hours`} onPress={handlePress} />
      <DetailChart variable={variable} location={location} forecast={forecast} isCompact onPress={handlePress} />
    </Panel>
  );
};
