import {compact, difference} from 'es-toolkit';

import {listDashboards} from 'database/dashboardRepository';
import {logger} from 'logging/logger';
import {Services} from 'services';
import {ServiceError} from 'services/ServiceError';
import {api, createQueryFn} from 'store/api';

/** Deletes the photos that no dashboard refers to. A failure is only logged, because the next call deletes what is left. */
export const deleteUnusedPhotos = async ({database, photoStorage}: Services): Promise<void> => {
  try {
    const usedFileNames = compact((await listDashboards(database)).map(({photoUri}) => photoUri));
    for (const fileName of difference(await photoStorage.listFileNames(), usedFileNames)) {
      await photoStorage.deletePhoto(fileName);
    }
  } catch (error) {
    logger.warn(`Cannot delete unused photos: ${String(error)}`);
  }
};

const photosApi = api.injectEndpoints({
  endpoints: build => ({
    /** Null if photo access is denied or the file is missing. */
    findPhotoUri: build.query<string | null, string>({
      queryFn: createQueryFn(async ({photoLibrary, photoStorage}, fileName) =>
        (await photoLibrary.getPermission()) === 'denied' ? null : photoStorage.findUri(fileName),
      ),
      providesTags: ['Dashboard'],
    }),
    pickPhoto: build.mutation<string | null, void>({
      queryFn: createQueryFn(async ({photoLibrary}) => {
        if ((await photoLibrary.requestPermission()) === 'denied') {
          throw new ServiceError('unauthorized', 'The photo library permission is denied');
        }
        return photoLibrary.pickPhoto();
      }),
    }),
  }),
});

export const {useFindPhotoUriQuery, usePickPhotoMutation} = photosApi;
