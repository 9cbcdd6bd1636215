import {FC, Fragment, ReactNode} from 'react';
import {Divider} from 'react-native-paper';

import {AlertRow} from 'components/alerts/AlertRow';
import {AlertStatusRow} from 'components/alerts/AlertStatusRow';
import {Column} from 'components/core/Stack';
import {AlertsResult} from 'hooks/useAlerts';

interface AlertListProps {
  result: AlertsResult;
  timezone: string;
  /** Shown beside "No alerts". */
  emptyAction?: ReactNode;
  onSelect: (hazardId: string) => void;
}

/** A location's alerts, followed by the status of the check if the list is empty or may be incomplete. */
export const AlertList: FC<AlertListProps> = ({result: {alerts, status, refresh}, timezone, emptyAction, onSelect}) => {
  const hasStatusRow = alerts.length === 0 || status === 'failed' || status === 'checking';
  return (
    <Column>
      {alerts.map((alert, index) => (
        <Fragment key={alert.id}>
          <AlertRow alert={alert} timezone={timezone} onSelect={onSelect} />
          {(hasStatusRow || index < alerts.length - 1) && <Divider />}
        </Fragment>
      ))}
      {hasStatusRow && <AlertStatusRow status={status} trailing={emptyAction} onRetry={refresh} />}
    </Column>
  );
};
