import {useNavigation} from '@react-navigation/native';
import {FC, ReactNode, useCallback} from 'react';

import {Button} from 'components/content/Button';
import {IconButton} from 'components/content/IconButton';
import {Column, Row} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {useFontScale} from 'hooks/useFontScale';
import {RootNavigation} from 'routes';
import {MIN_TARGET_SIZE} from 'theme/layout';

const MAX_SINGLE_ROW_FONT_SCALE = 1.3;

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Replaces the back arrow with a text button, such as "Cancel" in an editor. */
  backLabel?: string;
  trailing?: ReactNode;
}

/** The header of a screen that is pushed on the stack. */
export const ScreenHeader: FC<ScreenHeaderProps> = ({title, subtitle, backLabel, trailing}) => {
  const navigation = useNavigation<RootNavigation>();
  const handleBack = useCallback(() => navigation.goBack(), [navigation]);
  // Large text buttons leave no room for a title between them.
  const hasTitleRow = useFontScale() > MAX_SINGLE_ROW_FONT_SCALE && backLabel !== undefined;

  const heading = (
    <>
      <Text role="heading" variant={subtitle === undefined ? 'title' : 'body'} weight="black" align="center">
        {title}
      </Text>
      {subtitle !== undefined && (
        <Text variant="footnote" color="textSecondary" align="center" numberOfLines={2}>
          {subtitle}
        </Text>
      )}
    </>
  );
  return (
    <Column>
      <Row gap={8} paddingVertical={8} style={{paddingLeft: 8, paddingRight: trailing ? 16 : 8}}>
        {backLabel === undefined ? (
          <IconButton icon="chevron-left" label="Back" onPress={handleBack} />
        ) : (
          <Button variant="text" label={backLabel} onPress={handleBack} />
        )}
        <Column flex={1}>{!hasTitleRow && heading}</Column>
        <Row style={{minWidth: MIN_TARGET_SIZE}}>{trailing}</Row>
      </Row>
      {hasTitleRow && heading}
    </Column>
  );
};
