import {FC} from 'react';

import {Tag, TagTone} from 'components/content/Tag';
import {WindowLabel} from 'domain/activities/windowLabels';

const TONES: Record<WindowLabel['kind'], TagTone> = {current: 'primary', warning: 'warning', note: 'neutral'};

interface WindowTagsProps {
  labels: WindowLabel[];
}

/** Put it in a row that wraps. */
export const WindowTags: FC<WindowTagsProps> = ({labels}) =>
  labels.map(({text, kind}) => <Tag key={text} label={text} tone={TONES[kind]} />);
