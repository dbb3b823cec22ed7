export { isPhotoAttached } from './isPhotoAttached';
