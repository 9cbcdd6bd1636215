import {compact} from 'es-toolkit';
import {LinearGradient} from 'expo-linear-gradient';
import {FC} from 'react';

import {PlanViewProps} from 'components/activities/PlanViewProps';
import {ScoreBadge} from 'components/activities/ScoreBadge';
import {SelectionTarget} from 'components/activities/SelectionTarget';
import {WindowTags} from 'components/activities/WindowTags';
import {AccessoryRow} from 'components/content/AccessoryRow';
import {Row} from 'components/core/Stack';
import {SkyTheme} from 'components/scenes/SkyTheme';
import {Text} from 'components/text/Text';
import {useRangeLineBreak} from 'components/text/useTextLayout';
import {ACTIVITY_MODIFIERS} from 'domain/activities/activityId';
import {listWindowLabels} from 'domain/activities/windowLabels';
import {ActivityWindow, findBestRange} from 'domain/activities/windows';
import {describeWindowEnd, formatPlanRange, summarizeWindow} from 'domain/activities/windowText';
import {useTimeFormatter} from 'hooks/useTimeFormatter';
import {useUnits} from 'hooks/useUnits';
import {RADII} from 'theme/layout';
import {BEST_WINDOW_GRADIENT} from 'theme/scoreColors';

interface BestWindowBannerProps extends PlanViewProps {
  window: ActivityWindow;
}

export const BestWindowBanner: FC<BestWindowBannerProps> = ({plan, window, onSelect}) => {
  const units = useUnits();
  const timeFormatter = useTimeFormatter(plan.inputs.location.timezone);
  const title = useRangeLineBreak(formatPlanRange(window, plan, timeFormatter), 'title');
  const bestRange = findBestRange(window, plan.inputs.now);
  const sentences = [
    summarizeWindow(window, units),
    bestRange ? `Best ${timeFormatter.formatTimeRange(bestRange)}.` : describeWindowEnd(window, plan, timeFormatter),
  ];

  return (
    <SelectionTarget kind="window" start={window.start} onSelect={onSelect}>
      <LinearGradient colors={BEST_WINDOW_GRADIENT} start={[0, 0.5]} end={[1, 0.5]} style={{borderRadius: RADII.card}}>
        <SkyTheme>
          <AccessoryRow trailing={<ScoreBadge score={window.score} size="large" />} gap={8} padding={12} style={{paddingLeft: 16}}>
            <Text variant="footnote">{`Best ${ACTIVITY_MODIFIERS[window.activityId]} window this week`}</Text>
            <Row wrap style={{columnGap: 6, rowGap: 2}}>
              <Text variant="title">{title}</Text>
              <WindowTags labels={listWindowLabels(window, plan).filter(({kind}) => kind === 'warning')} />
            </Row>
            <Text variant="footnote">{compact(sentences).join(' ')}</Text>
          </AccessoryRow>
        </SkyTheme>
      </LinearGradient>
    </SelectionTarget>
  );
};
