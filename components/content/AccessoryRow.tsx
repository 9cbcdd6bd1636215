import {FC, ReactNode} from 'react';

import {Column, Row, StackProps} from 'components/core/Stack';
import {useIsLargeTextLayout} from 'components/text/useTextLayout';

interface AccessoryRowProps extends StackProps {
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A column of text between two accessories, such as a symbol and a badge. With large text, they move to a row above it. */
export const AccessoryRow: FC<AccessoryRowProps> = ({leading, trailing, gap = 12, children, ...stackProps}) =>
  useIsLargeTextLayout() ? (
    <Column gap={4} {...stackProps}>
      <Row gap={gap} justify="space-between">
        {leading}
        {trailing}
      </Row>
      <Column>{children}</Column>
    </Column>
  ) : (
    <Row gap={gap} {...stackProps}>
      {leading}
      <Column flex={1}>{children}</Column>
      {trailing}
    </Row>
  );
