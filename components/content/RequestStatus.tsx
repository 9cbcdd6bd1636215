import {FC} from 'react';
import {ActivityIndicator} from 'react-native';

import {StatusMessage} from 'components/content/StatusMessage';
import {Column} from 'components/core/Stack';
import {useIsOnline} from 'hooks/useIsOnline';
import {useTheme} from 'hooks/useTheme';
import {Failure, FailureKind} from 'services/ServiceError';

const OFFLINE_DESCRIPTION = "You're offline. Connect to the internet and try again.";
const DEFAULT_DESCRIPTION = 'Something went wrong. Try again in a moment.';

const FAILURE_DESCRIPTIONS: Partial<Record<FailureKind, string>> = {
  unreachable: "We couldn't reach the server. Check your connection and try again.",
  timeout: 'The server took too long to answer. Try again in a moment.',
  outsideCoverage: "This place is outside the area that Clearspell's server covers.",
  invalidResponse: "We couldn't read the server's answer. Check that your network is signed in and that Clearspell is up to date.",
};

interface RequestStatusProps {
  isLoading: boolean;
  failure: Failure | undefined;
  /** For example "Search unavailable". */
  failureTitle: string;
  onRetry: () => unknown;
}

/** Takes the place of data that is loading or could not be loaded. */
export const RequestStatus: FC<RequestStatusProps> = ({isLoading, failure, failureTitle, onRetry}) => {
  const {colors} = useTheme();
  const isOnline = useIsOnline();

  if (isLoading) {
    return (
      <Column padding={24}>
        <ActivityIndicator accessible role="progressbar" aria-label="Loading" size="large" color={colors.primary} />
      </Column>
    );
  }
  const isOffline = !isOnline && failure?.kind !== 'unexpected';
  const description = isOffline ? OFFLINE_DESCRIPTION : (FAILURE_DESCRIPTIONS[failure?.kind ?? 'unexpected'] ?? DEFAULT_DESCRIPTION);
  return (
    <StatusMessage
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={failureTitle}
      description={description}
      actionLabel="Retry"
      onAction={onRetry}
    />
  );
};
