import {FC} from 'react';

import {ListGroup} from 'components/content/ListGroup';
import {Screen, ScreenScrollView} from 'components/content/Screen';
import {NavigationRow} from 'components/navigation/NavigationRow';
import {Text} from 'components/text/Text';

export const MoreScreen: FC = () => (
  <Screen>
    <ScreenScrollView>
      <Text role="heading" variant="headline" style={{marginTop: 8}}>
        More
      </Text>
      <ListGroup title="App">
        <NavigationRow route="settings" icon="cog-outline" title="Settings" description="Units, forecast providers and privacy" />
      </ListGroup>
    </ScreenScrollView>
  </Screen>
);
