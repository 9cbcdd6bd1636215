import {FC} from 'react';

import {Text} from 'components/text/Text';
import {useRangeLineBreak} from 'components/text/useTextLayout';

interface TimeRangeTextProps {
  /** A day followed by a time range: "Tomorrow 07:00–10:00". */
  children: string;
}

export const TimeRangeText: FC<TimeRangeTextProps> = ({children}) => <Text weight="bold">{useRangeLineBreak(children, 'body')}</Text>;
