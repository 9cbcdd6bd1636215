import {FC} from 'react';

import {Button} from 'components/content/Button';
import {Icon, IconName} from 'components/core/Icon';
import {Column} from 'components/core/Stack';
import {Text} from 'components/text/Text';

interface StatusMessageProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  description: string;
  actionLabel?: string;
  onAction?: () => unknown;
}

/** An empty or failed state. */
export const StatusMessage: FC<StatusMessageProps> = ({icon, title, description, actionLabel, onAction}) => (
  <Column align="center" gap={16} padding={24} aria-live="polite">
    <Column background="primaryContainer" padding={16} radius="pill">
      <Icon name={icon} size={32} color="onPrimaryContainer" />
    </Column>
    <Column gap={4}>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {description}
      </Text>
    </Column>
    {actionLabel !== undefined && onAction && <Button label={actionLabel} onPress={onAction} />}
  </Column>
);
