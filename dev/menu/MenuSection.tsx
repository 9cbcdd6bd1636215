import {FC, PropsWithChildren} from 'react';

import {Column} from 'components/core/Stack';
import {Text} from 'components/text/Text';

interface MenuSectionProps extends PropsWithChildren {
  title: string;
}

export const MenuSection: FC<MenuSectionProps> = ({title, children}) => (
  <Column gap={4}>
    <Text role="heading" variant="footnote" weight="bold" color="textSecondary">
      {title}
    </Text>
    {children}
  </Column>
);
