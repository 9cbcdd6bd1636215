import {Children, FC, Fragment, isValidElement, PropsWithChildren} from 'react';
import {Divider} from 'react-native-paper';

import {Panel} from 'components/content/Panel';
import {Column} from 'components/core/Stack';
import {Text} from 'components/text/Text';

interface ListGroupProps extends PropsWithChildren {
  title?: string;
  footer?: string;
}

/** Rows on one panel, with dividers between them. */
export const ListGroup: FC<ListGroupProps> = ({title, footer, children}) => (
  <Column gap={8}>
    {title !== undefined && (
      <Text role="heading" variant="footnote" weight="bold" color="textSecondary" style={{marginHorizontal: 4, marginTop: 4}}>
        {title}
      </Text>
    )}
    <Panel gap={0} padding={0}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Panel>
    {footer !== undefined && (
      <Text variant="footnote" color="textSecondary" style={{marginHorizontal: 4}}>
        {footer}
      </Text>
    )}
  </Column>
);
