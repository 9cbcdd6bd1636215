import {FC, useCallback} from 'react';

import {Button} from 'components/content/Button';
import {Sheet} from 'components/content/Sheet';
import {Option} from 'components/form/RadioTarget';
import {SegmentedControl} from 'components/form/SegmentedControl';
import {DevState, DevStore} from 'dev/environment/devStore';
import {getSelectedOption, SERVICE_SWITCHES, ServiceSwitch} from 'dev/environment/serviceSwitches';
import {ClockSection} from 'dev/menu/ClockSection';
import {MENU_ACTIONS, MenuAction} from 'dev/menu/menuActions';
import {MenuSection} from 'dev/menu/MenuSection';
import {useServices} from 'hooks/useServices';

const SERVER_DESCRIPTIONS: Record<DevState['serverKind'], string> = {
  sample: 'Dev server with generated data',
  replay: 'Dev server with recorded data',
  production: 'Production server',
};

const NETWORK_OPTIONS: Option<DevState['networkMode']>[] = [
  {value: 'online', label: 'Online'},
  {value: 'slow', label: 'Slow server'},
  {value: 'timeout', label: 'Timeout'},
  {value: 'offline', label: 'Offline'},
];

export interface MenuSheetProps {
  devStore: DevStore;
  state: DevState;
  onRestart: () => void;
  onClose: () => void;
}

interface SwitchSectionProps extends Pick<MenuSheetProps, 'devStore' | 'state'> {
  serviceSwitch: ServiceSwitch;
}

const SwitchSection: FC<SwitchSectionProps> = ({serviceSwitch, devStore, state}) => {
  const {selections} = state;
  const {label, options} = serviceSwitch;
  const handleChange = useCallback(
    (optionLabel: string) => devStore.updateState({selections: {...selections, [label]: optionLabel}}),
    [devStore, selections, label],
  );

  return (
    <MenuSection title={label}>
      <SegmentedControl
        label={label}
        options={options.map(option => ({value: option.label, label: option.label}))}
        value={getSelectedOption(serviceSwitch, state).label}
        onChange={handleChange}
      />
    </MenuSection>
  );
};

interface ActionButtonProps extends Pick<MenuSheetProps, 'onRestart' | 'onClose'> {
  action: MenuAction;
}

const ActionButton: FC<ActionButtonProps> = ({action, onRestart, onClose}) => {
  const services = useServices();
  const handlePress = useCallback(() => {
    onClose();
    return action.runAction({services, restartApp: onRestart});
  }, [action, services, onRestart, onClose]);
  const disabledReason = action.getDisabledReason?.(services) ?? null;
  const label = disabledReason === null ? action.label : `${action.label} (${disabledReason})`;
  return <Button variant="secondary" label={label} isDisabled={disabledReason !== null} onPress={handlePress} />;
};

export const MenuSheet: FC<MenuSheetProps> = ({devStore, state, onRestart, onClose}) => {
  const handleNetworkChange = useCallback((networkMode: DevState['networkMode']) => devStore.updateState({networkMode}), [devStore]);

  return (
    <Sheet title="Developer menu" overline={SERVER_DESCRIPTIONS[state.serverKind]} maxHeightFraction={0.7} onClose={onClose}>
      <MenuSection title="Network">
        <SegmentedControl label="Network" options={NETWORK_OPTIONS} value={state.networkMode} onChange={handleNetworkChange} />
      </MenuSection>
      <ClockSection devStore={devStore} />
      {SERVICE_SWITCHES.map(serviceSwitch => (
        <SwitchSection key={serviceSwitch.label} serviceSwitch={serviceSwitch} devStore={devStore} state={state} />
      ))}
      {MENU_ACTIONS.map(action => (
        <ActionButton key={action.label} action={action} onRestart={onRestart} onClose={onClose} />
      ))}
    </Sheet>
  );
};
