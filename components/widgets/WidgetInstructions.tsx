import {FC} from 'react';
import {Platform} from 'react-native';

import {ListGroup} from 'components/content/ListGroup';
import {ListRow, ListRowProps} from 'components/content/ListRow';

const IOS_STEPS: ListRowProps[] = [
  {icon: 'numeric-1-circle-outline', title: 'Touch and hold your Lock Screen, then tap Customise.'},
  {icon: 'numeric-2-circle-outline', title: 'Tap the widget area and choose Clearspell.'},
  {icon: 'numeric-3-circle-outline', title: 'Tap the size that you want, then Done.'},
];

const ANDROID_STEPS: ListRowProps[] = [
  {icon: 'numeric-1-circle-outline', title: 'Touch and hold an empty spot on your home screen.'},
  {icon: 'numeric-2-circle-outline', title: 'Tap Widgets and choose Clearspell.'},
  {icon: 'numeric-3-circle-outline', title: 'Drag the size that you want into place.'},
];

export const WidgetInstructions: FC = () => (
  <ListGroup
    title="Add a widget"
    footer="Widgets follow the forecast hour by hour for three days, even offline. Your phone decides how often Clearspell can fetch a newer one.">
    {(Platform.OS === 'android' ? ANDROID_STEPS : IOS_STEPS).map(step => (
      <ListRow key={step.title} {...step} />
    ))}
  </ListGroup>
);
