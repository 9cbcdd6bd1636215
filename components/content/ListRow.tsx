import {FC, ReactNode} from 'react';

import {Icon, IconName} from 'components/core/Icon';
import {Column, Row} from 'components/core/Stack';
import {Touchable} from 'components/core/Touchable';
import {Text} from 'components/text/Text';

export interface ListRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export const ListRow: FC<ListRowProps> = ({title, description, icon, trailing, onPress}) => {
  const content = (
    <Row gap={12} paddingHorizontal={16} paddingVertical={12}>
      {icon && <Icon name={icon} size={22} />}
      <Column flex={1}>
        <Text>{title}</Text>
        {description ? (
          <Text variant="footnote" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </Column>
      {trailing ?? (onPress && <Icon name="chevron-right" size={20} color="textSecondary" />)}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
};
