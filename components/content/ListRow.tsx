import {FC, ReactNode} from 'react';

import {Icon, IconName} from 'components/core/Icon';
import {Row} from 'components/core/Stack';
import {Touchable} from 'components/core/Touchable';
import {Text} from 'components/text/Text';
import {TextColumn} from 'components/text/TextColumn';
import {useIsLargeTextLayout} from 'components/text/useTextLayout';

export interface ListRowProps {
  title: string;
  description?: string;
  /** Decorative: omitted when large text needs its width. */
  icon?: IconName;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export const ListRow: FC<ListRowProps> = ({title, description, icon, trailing, onPress}) => {
  const isLargeTextLayout = useIsLargeTextLayout();
  const content = (
    <Row gap={isLargeTextLayout ? 8 : 12} paddingHorizontal={isLargeTextLayout ? 12 : 16} paddingVertical={12} wrap>
      {icon && !isLargeTextLayout && <Icon name={icon} size={22} />}
      <TextColumn>
        <Text>{title}</Text>
        {description ? (
          <Text variant="footnote" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </TextColumn>
      {trailing ?? (onPress && <Icon name="chevron-right" size={20} color="textSecondary" />)}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
};
