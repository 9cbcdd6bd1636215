import {FC, useCallback} from 'react';

import {Icon, IconName} from 'components/core/Icon';
import {Row} from 'components/core/Stack';
import {Touchable} from 'components/core/Touchable';
import {Text} from 'components/text/Text';
import {TextColumn} from 'components/text/TextColumn';

interface BannerProps {
  icon: IconName;
  title: string;
  description: string;
  actionLabel?: string;
  onAction?: () => unknown;
}

/** A warning above content that stays usable. */
export const Banner: FC<BannerProps> = ({icon, title, description, actionLabel, onAction}) => {
  const handleAction = useCallback(() => void onAction?.(), [onAction]);

  return (
    <Row background="warningContainer" radius="control" gap={8} paddingHorizontal={12} justify="flex-end" wrap style={{rowGap: 0}}>
      <Icon name={icon} size={20} color="onWarningContainer" />
      <TextColumn paddingVertical={12}>
        <Text role="alert" variant="label" color="onWarningContainer">
          <Text variant="label" weight="bold" color="onWarningContainer">
            {title}
          </Text>
          {` · ${description}`}
        </Text>
      </TextColumn>
      {actionLabel !== undefined && (
        <Touchable onPress={handleAction}>
          <Text variant="label" weight="black" color="onWarningContainer" align="center">
            {actionLabel}
          </Text>
        </Touchable>
      )}
    </Row>
  );
};
