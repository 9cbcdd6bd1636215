import {FC, useState} from 'react';

import {DateStepper} from 'components/astronomy/DateStepper';
import {MoonPanel} from 'components/astronomy/MoonPanel';
import {SunSection} from 'components/astronomy/SunSection';
import {Disclaimer} from 'components/content/Disclaimer';
import {Panel} from 'components/content/Panel';
import {Screen, ScreenScrollView} from 'components/content/Screen';
import {ScreenHeader} from 'components/content/ScreenHeader';
import {getLocalDate, LocalDate} from 'domain/time/localDate';
import {useNow} from 'hooks/useNow';
import {useSelectedLocation} from 'hooks/useSelectedDashboard';

export const AstronomyScreen: FC = () => {
  const location = useSelectedLocation();
  const today = getLocalDate(useNow(), location.timezone);
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const date = selectedDate ?? today;

  return (
    <Screen>
      <ScreenHeader title="Astronomy" subtitle={location.name} />
      <ScreenScrollView>
        <Panel style={{paddingTop: 4}}>
          <DateStepper value={date} today={today} onChange={setSelectedDate} />
          <SunSection date={date} location={location} />
        </Panel>
        <MoonPanel date={date} location={location} />
        <Disclaimer />
      </ScreenScrollView>
    </Screen>
  );
};
