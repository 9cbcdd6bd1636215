import {FC, PropsWithChildren, useCallback, useState} from 'react';

import {ListRow} from 'components/content/ListRow';
import {Tag} from 'components/content/Tag';
import {Icon, IconName} from 'components/core/Icon';
import {Column, Row} from 'components/core/Stack';
import {Touchable} from 'components/core/Touchable';

interface LimitsSectionProps extends PropsWithChildren {
  title: string;
  /** Shown while the section is collapsed. */
  summary: string;
  icon: IconName;
  /** Whether it differs from the default. */
  isChanged: boolean;
  isInitiallyExpanded?: boolean;
}

/** A list row that expands to its controls. */
export const LimitsSection: FC<LimitsSectionProps> = ({title, summary, icon, isChanged, isInitiallyExpanded = false, children}) => {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const handleToggle = useCallback(() => setIsExpanded(wasExpanded => !wasExpanded), []);
  const trailing = (
    <Row gap={4}>
      {isChanged && <Tag label="Changed" />}
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />
    </Row>
  );

  return (
    <Column>
      <Touchable aria-expanded={isExpanded} onPress={handleToggle}>
        <ListRow title={title} description={isExpanded ? undefined : summary} icon={icon} trailing={trailing} />
      </Touchable>
      {isExpanded && (
        <Column gap={12} padding={16} style={{paddingTop: 0}}>
          {children}
        </Column>
      )}
    </Column>
  );
};
