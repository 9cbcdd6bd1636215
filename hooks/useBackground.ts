import {skipToken} from '@reduxjs/toolkit/query';
import {useCallback, useState} from 'react';

import {Dashboard} from 'domain/dashboard';
import {useFindPhotoUriQuery} from 'store/photosApi';

export interface Background {
  type: Dashboard['background'];
  /** Null without a photo, and while the photo is being looked up. */
  photoUri: string | null;
  /** To be called if the photo cannot be decoded. */
  onPhotoError: () => void;
}

/** The background to draw: a photo that cannot be shown falls back to the scene. */
export const useBackground = ({background, photoUri: fileName}: Dashboard): Background => {
  const {currentData: uri, isFetching} = useFindPhotoUriQuery(fileName ?? skipToken);
  const [failedUri, setFailedUri] = useState<typeof uri>(null);
  const onPhotoError = useCallback(() => setFailedUri(uri), [uri]);

  const photoUri = uri && uri !== failedUri ? uri : null;
  const isPhotoPending = uri === undefined && isFetching;
  const isPhotoUnavailable = background === 'photo' && photoUri === null && !isPhotoPending;
  return {type: isPhotoUnavailable ? 'scene' : background, photoUri, onPhotoError};
};
