import {useState} from 'react';
import PhotoViewer from './PhotoViewer';

/** `openPhoto` takes an element of `photos`. Render the returned `viewer`. */
export const usePhotoViewer = photos => {
  const [viewerProps, setViewerProps] = useState(null);
  return {
    openPhoto: photo =>
      setViewerProps({photos, initialIndex: photos.indexOf(photo)}),
    viewer: viewerProps && (
      <PhotoViewer {...viewerProps} onClose={() => setViewerProps(null)} />
    ),
  };
};
