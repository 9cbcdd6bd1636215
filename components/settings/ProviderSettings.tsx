import {FC, useCallback} from 'react';

import {ListGroup} from 'components/content/ListGroup';
import {RequestStatus} from 'components/content/RequestStatus';
import {RadioList} from 'components/form/RadioList';
import {SwitchRow} from 'components/form/SwitchRow';
import {Provider} from 'domain/provider';
import {useForecast} from 'hooks/useForecast';
import {useProviders} from 'hooks/useProviders';
import {useSelectedLocation} from 'hooks/useSelectedDashboard';
import {useUpdateSettingsMutation} from 'store/settingsApi';

interface ProviderSwitchProps {
  provider: Provider;
  enabledIds: string[];
  onChange: (enabledIds: string[]) => unknown;
}

const ProviderSwitch: FC<ProviderSwitchProps> = ({provider, enabledIds, onChange}) => {
  const isEnabled = enabledIds.includes(provider.id);
  const handleChange = useCallback(
    (value: boolean) => onChange(value ? [...enabledIds, provider.id] : enabledIds.filter(id => id !== provider.id)),
    [enabledIds, onChange, provider.id],
  );
  return <SwitchRow title={provider.name} value={isEnabled} isDisabled={isEnabled && enabledIds.length === 1} onChange={handleChange} />;
};

export const ProviderSettings: FC = () => {
  const providers = useProviders();
  const {providers: enabledProviders, isLoading, failure, refresh} = useForecast(useSelectedLocation());
  const [updateSettings] = useUpdateSettingsMutation();
  const enabledIds = enabledProviders.map(({id}) => id);

  const handleEnabledChange = useCallback(
    async (newEnabledIds: string[]) => {
      await updateSettings({disabledProviderIds: providers.map(({id}) => id).filter(id => !newEnabledIds.includes(id))});
      // A disabled provider is not requested, so its cached forecast is stale or missing.
      if (newEnabledIds.length > enabledProviders.length) {
        await refresh();
      }
    },
    [enabledProviders, providers, refresh, updateSettings],
  );
  const handlePreferredChange = useCallback((id: string | null) => updateSettings({preferredProviderId: id}), [updateSettings]);

  if (providers.length === 0) {
    return (
      <ListGroup title="Forecast providers">
        <RequestStatus isLoading={isLoading} failure={failure} failureTitle="Providers unavailable" onRetry={refresh} />
      </ListGroup>
    );
  }
  return (
    <>
      <ListGroup
        title="Forecast providers"
        footer="At least one stays on. If your preferred provider is unavailable, the next one is used.">
        {providers.map(provider => (
          <ProviderSwitch key={provider.id} provider={provider} enabledIds={enabledIds} onChange={handleEnabledChange} />
        ))}
      </ListGroup>
      {enabledProviders.length > 1 && (
        <RadioList
          label="Preferred provider"
          options={providers.filter(({id}) => enabledIds.includes(id)).map(({id, name}) => ({value: id, label: name}))}
          value={enabledIds[0] ?? null}
          onChange={handlePreferredChange}
        />
      )}
    </>
  );
};
