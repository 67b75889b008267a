export { PhotoPicker } from './PhotoPicker';
export { PrivatePhoto } from './PrivatePhoto';
export { UploadProgress } from './UploadProgress';
