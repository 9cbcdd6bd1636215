import {FC, ReactNode} from 'react';

import {Button} from 'components/content/Button';
import {Icon, IconName} from 'components/core/Icon';
import {Column, Row} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {AlertCheckStatus} from 'domain/alerts/alertCheckStatus';
import {ColorToken} from 'theme/colors';

const STATUS_DEFINITIONS: Record<AlertCheckStatus, {icon: IconName; color: ColorToken; title: string; advice?: string}> = {
  checked: {icon: 'check-circle-outline', color: 'statusPass', title: 'No alerts'},
  checking: {icon: 'refresh', color: 'textSecondary', title: 'Checking for alerts…'},
  noCoverage: {
    icon: 'map-marker-off-outline',
    color: 'textSecondary',
    title: 'No alert coverage here',
    advice: 'See your local weather service for warnings',
  },
  failed: {icon: 'help-circle-outline', color: 'statusLimit', title: "Couldn't check", advice: 'There may be alerts not shown here'},
};

interface AlertStatusRowProps {
  status: AlertCheckStatus;
  /** Shown beside "No alerts". */
  trailing?: ReactNode;
  onRetry: () => unknown;
}

export const AlertStatusRow: FC<AlertStatusRowProps> = ({status, trailing, onRetry}) => {
  const {icon, color, title, advice} = STATUS_DEFINITIONS[status];
  return (
    // The negative margin aligns the trailing button's content, not its target, with the edge.
    <Row gap={8} style={{marginRight: -8}}>
      <Icon name={icon} size={22} color={color} />
      <Column accessible flex={1} paddingVertical={12}>
        <Text weight="bold">{title}</Text>
        {advice !== undefined && (
          <Text variant="footnote" color="textSecondary">
            {advice}
          </Text>
        )}
      </Column>
      {status === 'failed' && <Button variant="text" label="Check again" onPress={onRetry} />}
      {status === 'checked' && trailing}
    </Row>
  );
};
