import type { Feature } from '../../feature';
import { deleteRetiredPhotos } from './delete-retired';
import { removePhoto, setPhoto } from './profile-photo';
import { servePhotos } from './serve';

export const photos: Feature = {
  routes: [setPhoto, removePhoto],
  sweeps: [deleteRetiredPhotos],
  mount: servePhotos,
};
