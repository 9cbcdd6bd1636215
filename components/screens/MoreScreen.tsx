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
      <ListGroup title="Weather">
        <NavigationRow route="alertSettings" icon="bell-outline" title="Alerts" description="Official warnings and nearby lightning" />
        <NavigationRow
          route="windowSubscriptions"
          icon="calendar-check-outline"
          title="Followed windows"
          description="Your plans and their reminders"
        />
        <NavigationRow
          route="providerCompare"
          icon="compare-horizontal"
          title="Compare forecasts"
          description="See where the providers disagree"
        />
        <NavigationRow route="astronomy" icon="weather-sunset" title="Astronomy" description="Sun, twilight and moon for any date" />
        <NavigationRow
          route="stationList"
          icon="access-point"
          title="Stations"
          description="Your own weather station beside the forecast"
        />
      </ListGroup>
      <ListGroup title="App">
        <NavigationRow route="widgets" icon="widgets-outline" title="Widgets" description="Weather at a glance, without the app" />
        <NavigationRow route="backup" icon="backup-restore" title="Backup" description="Export your data, or restore it from a file" />
        <NavigationRow route="settings" icon="cog-outline" title="Settings" description="Units, forecast providers and privacy" />
      </ListGroup>
    </ScreenScrollView>
  </Screen>
);
