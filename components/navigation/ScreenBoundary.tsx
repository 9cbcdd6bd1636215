import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {FC, PropsWithChildren, ReactElement, useCallback} from 'react';
import {ErrorBoundary, FallbackProps} from 'react-error-boundary';

import {Button} from 'components/content/Button';
import {Screen, ScreenScrollView} from 'components/content/Screen';
import {StatusMessage} from 'components/content/StatusMessage';
import {useAppDispatch} from 'hooks/useStore';
import {logger} from 'logging/logger';
import {RootNavigation} from 'routes';
import {reportScreenRenderFailure, reportScreenViewed} from 'store/appEvents';

const FailedScreen: FC<FallbackProps> = ({resetErrorBoundary}) => {
  const navigation = useNavigation<RootNavigation>();
  const handleBack = useCallback(() => navigation.goBack(), [navigation]);

  return (
    <Screen>
      <ScreenScrollView>
        <StatusMessage
          icon="alert-circle-outline"
          title="Couldn't show this screen"
          description="Everything you've saved is safe."
          actionLabel="Retry"
          onAction={resetErrorBoundary}
        />
        {navigation.canGoBack() && <Button variant="text" label="Go back" onPress={handleBack} />}
      </ScreenScrollView>
    </Screen>
  );
};

interface ScreenBoundaryProps extends PropsWithChildren {
  route: {name: string};
}

const ScreenBoundary: FC<ScreenBoundaryProps> = ({route: {name}, children}) => {
  const dispatch = useAppDispatch();
  useFocusEffect(useCallback(() => void dispatch(reportScreenViewed(name)), [dispatch, name]));

  const handleError = useCallback(
    (error: unknown) => {
      logger.error(`Cannot render the ${name} screen: ${String(error)}`);
      dispatch(reportScreenRenderFailure());
    },
    [dispatch, name],
  );

  return (
    <ErrorBoundary FallbackComponent={FailedScreen} onError={handleError}>
      {children}
    </ErrorBoundary>
  );
};

/** A navigator's `screenLayout`: reports each view of a screen, and replaces a screen that throws with a message. */
export const renderScreenBoundary = ({route, children}: ScreenBoundaryProps): ReactElement => (
  <ScreenBoundary route={route}>{children}</ScreenBoundary>
);
