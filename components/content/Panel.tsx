import {FC} from 'react';

import {Icon} from 'components/core/Icon';
import {Column, Row, StackProps} from 'components/core/Stack';
import {Touchable} from 'components/core/Touchable';
import {Text} from 'components/text/Text';
import {useTheme} from 'hooks/useTheme';

/** The rounded, opaque surface of a dashboard card or of a section of a screen. */
export const Panel: FC<StackProps> = ({style, ...stackProps}) => {
  const {raisedSurface} = useTheme();
  return <Column gap={8} padding={16} radius="card" style={[raisedSurface, style]} {...stackProps} />;
};

interface PanelHeaderProps {
  title: string;
  /** Secondary text at the trailing edge. */
  detail?: string;
  /** Makes the header a button with a chevron. */
  onPress?: () => void;
}

export const PanelHeader: FC<PanelHeaderProps> = ({title, detail, onPress}) => {
  const content = (
    <Row gap={4}>
      <Row flex={1} justify="space-between" wrap style={{columnGap: 8}}>
        <Text role="heading" weight="black">
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="footnote" color="textSecondary">
            {detail}
          </Text>
        )}
      </Row>
      {onPress && <Icon name="chevron-right" size={20} color="textSecondary" />}
    </Row>
  );
  if (onPress === undefined) {
    return content;
  }
  // The negative margin keeps the 44 pt target from making the header taller than its text.
  return (
    <Touchable onPress={onPress} style={{marginVertical: -11}}>
      {content}
    </Touchable>
  );
};
