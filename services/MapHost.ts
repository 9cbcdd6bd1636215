import {ComponentType, Ref} from 'react';

export interface MapPagePort {
  postMessage: (message: string) => void;
}

export interface MapPageProps {
  ref: Ref<MapPagePort>;
  /** The page is empty and can receive messages. */
  onLoad: () => void;
  onMessage: (message: string) => void;
  /** The system ended the page's process. The component must be mounted again. */
  onTerminate: () => void;
  onError: () => void;
}

/** Runs the bundled map page. `map-page/protocol.ts` defines its messages. */
export interface MapHost {
  /** Fills its parent. */
  Page: ComponentType<MapPageProps>;
}
