import {FC, use, useMemo, useReducer, useSyncExternalStore} from 'react';
import {View} from 'react-native';

import {App} from 'App';
import {DevEnvironment} from 'dev/createDevEnvironment';
import {createDevDatabase} from 'dev/environment/serviceDecorators';
import {applySelections} from 'dev/environment/serviceSwitches';
import {DeveloperMenu} from 'dev/menu/DeveloperMenu';
import {ServicesContext} from 'hooks/useServices';

interface DevAppProps {
  environment: Promise<DevEnvironment>;
}

export const DevApp: FC<DevAppProps> = ({environment}) => {
  const {devStore, baseServices} = use(environment);
  const state = useSyncExternalStore(devStore.subscribe, devStore.getState);
  const {serverKind, selections} = state;
  const services = useMemo(() => {
    const database = createDevDatabase(baseServices.database, devStore, {serverKind, selections});
    return applySelections({...baseServices, database}, {serverKind, selections});
  }, [baseServices, devStore, serverKind, selections]);
  const [restartCount, restartApp] = useReducer((count: number) => count + 1, 0);

  return (
    <View style={{flex: 1}}>
      {/* A new key discards the store, and with it all data from the previous services. */}
      <App key={JSON.stringify([serverKind, selections, restartCount])} services={services} />
      <ServicesContext value={services}>
        <DeveloperMenu devStore={devStore} state={state} onRestart={restartApp} />
      </ServicesContext>
    </View>
  );
};
