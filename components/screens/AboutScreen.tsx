import Constants from 'expo-constants';
import {FC} from 'react';

import {DATA_CREDITS, DISCLAIMER_TEXT, PRIVACY_ROWS} from 'components/about/aboutContent';
import {CreditRow} from 'components/about/CreditRow';
import {ListGroup} from 'components/content/ListGroup';
import {ListRow} from 'components/content/ListRow';
import {Panel, PanelHeader} from 'components/content/Panel';
import {Screen, ScreenScrollView} from 'components/content/Screen';
import {ScreenHeader} from 'components/content/ScreenHeader';
import {Text} from 'components/text/Text';

const APP_VERSION = Constants.expoConfig?.version;

export const AboutScreen: FC = () => (
  <Screen>
    <ScreenHeader title="About Clearspell" subtitle={APP_VERSION && `Version ${APP_VERSION}`} />
    <ScreenScrollView>
      <Panel>
        <PanelHeader title="Before you rely on it" />
        <Text>{DISCLAIMER_TEXT}</Text>
      </Panel>
      <ListGroup
        title="What leaves your phone"
        footer="There is no account. Clearspell sends your dashboards, photos and settings nowhere, unless you share a backup.">
        {PRIVACY_ROWS.map(row => (
          <ListRow key={row.title} {...row} />
        ))}
      </ListGroup>
      {Object.entries(DATA_CREDITS).map(([title, credits]) => (
        <ListGroup key={title} title={title}>
          {credits.map(credit => (
            <CreditRow key={credit.title} {...credit} />
          ))}
        </ListGroup>
      ))}
    </ScreenScrollView>
  </Screen>
);
