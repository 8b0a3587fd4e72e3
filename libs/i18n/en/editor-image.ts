import { limits } from '@/libs/api/generated/limits';

const MAX_MEGABYTES = limits.maxImageBytes / 2 ** 20;

export const editorImage = {
  choose: 'Choose a photo',
  replace: 'Replace',
  remove: 'Remove',
  preparing: 'Preparing the photo',
  uploading: (percent: number) => `Uploading, ${percent}%`,
  uploadProgress: 'Upload',
  uploaded: 'Uploaded',
  uploadFailed: 'The photo didn’t upload',
  downloadFailed: 'The photo didn’t load for cropping. Check your connection and try again.',
  unreadable: 'That photo can’t be opened. Choose a JPEG, PNG or HEIC picture.',
  errors: {
    file_too_large: `The photo is larger than ${MAX_MEGABYTES} MB. Choose a smaller one.`,
    image_too_many_pixels: 'The photo has too many pixels. Choose a smaller one.',
    image_unreadable: 'The photo is damaged. Choose another one.',
    unsupported_media_type: 'The file isn’t a JPEG or PNG picture. Choose another one.',
  },
  mismatch: {
    title: 'The photo’s shape doesn’t match the size',
    message: 'On the wall it would leave blank edges. Crop it to the work, or check the size.',
    swappedMessage: 'It would match with height and width the other way round.',
    swap: 'Swap height and width',
  },
  crop: {
    action: 'Crop',
    heading: 'Crop to the work',
    hint: 'Drag the frame and its corners to the edges of the work. It keeps the work’s shape.',
    frame: 'Crop frame',
    smaller: 'Make the frame smaller',
    larger: 'Make the frame larger',
    confirm: 'Use this crop',
  },
};
